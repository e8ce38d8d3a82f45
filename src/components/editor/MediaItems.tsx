import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_MEDIA_TITLE_LENGTH, type Photo, type Story } from '../../../domain/media';
import { useFormField } from '../../hooks/editor/useFormField';
import { RADII } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { TextField } from '../ui/TextField';

interface PhotoItemProps {
  photo: Photo;
  isCover: boolean;
  onSetCover: () => void;
}

export function PhotoItem({ photo, isCover, onSetCover }: PhotoItemProps) {
  const { t } = useTranslation();
  return (
    <>
      <Image
        accessibilityLabel={t('editor.requirements.photo')}
        source={photo.thumbnailUrl}
        cachePolicy="memory"
        style={styles.photo}
      />
      <Row fills>
        {isCover ? (
          <View>
            <Badge tone="positive" icon="star" label={t('editor.media.cover')} />
          </View>
        ) : (
          <Button
            isCompact
            variant="text"
            label={t('editor.media.makeCover')}
            onPress={onSetCover}
          />
        )}
      </Row>
    </>
  );
}

export function StoryItem({ story }: { story: Story }) {
  const { t } = useTranslation();
  const { value: titlesById, onChange } = useFormField('editedStoryTitles');
  return (
    <Column fills>
      <TextField
        label={t('editor.media.storyTitle')}
        maxLength={MAX_MEDIA_TITLE_LENGTH}
        value={titlesById[story.id] ?? story.title}
        onChange={(title) => onChange({ ...titlesById, [story.id]: title })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 64, borderRadius: RADII.field },
});
