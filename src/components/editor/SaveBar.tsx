import { useTranslation } from 'react-i18next';
import type { PlaceStatus } from '../../../domain/place';
import type { PublishRequirement } from '../../../domain/publishing';
import type { PlaceEditor } from '../../hooks/editor/usePlaceEditor';
import { useProfile } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatError, getMissingRequirements, hasErrorCode } from '../../services/api/requestError';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Flex';
import { HiddenWithKeyboard } from '../ui/HiddenWithKeyboard';
import { Notice } from '../ui/Notice';
import { OfflineNotice } from '../ui/OfflineNotice';

interface SaveProblemProps {
  editor: PlaceEditor;
  onSelectRequirement: (requirement: PublishRequirement) => void;
}

function SaveProblem({ editor, onSelectRequirement }: SaveProblemProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const profile = useProfile();
  const { error } = editor;
  const missing = getMissingRequirements(error);

  if (!profile) {
    return (
      <Notice text={t('editor.signInRequired')}>
        <Button
          isCompact
          variant="secondary"
          label={t('account.signInTitle')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Notice>
    );
  }
  if (missing.length > 0) {
    return (
      <Notice text={t('editor.missing')}>
        <Row wraps>
          {missing.map((requirement) => (
            <Chip
              key={requirement}
              isRaised
              label={t(`editor.requirements.${requirement}`)}
              onPress={() => onSelectRequirement(requirement)}
            />
          ))}
        </Row>
      </Notice>
    );
  }
  if (hasErrorCode(error, 'stale_update')) {
    return (
      <Dialog
        title={t('editor.conflictTitle')}
        detail={t('editor.conflictDetail')}
        destructiveLabel={t('editor.overwrite')}
        onConfirm={editor.overwriteConflict}
        onClose={editor.dismissError}
      />
    );
  }
  return (
    error && (
      <Notice
        text={t('editor.notSaved')}
        detail={formatError(error, t('editor.errors', { returnObjects: true }))}
      />
    )
  );
}

interface SaveBarProps extends SaveProblemProps {
  status: PlaceStatus;
  isUploading: boolean;
}

export function SaveBar({ status, isUploading, ...problemProps }: SaveBarProps) {
  const { t } = useTranslation();
  const { savePlace, isBusy } = problemProps.editor;
  const isDisabled = useIsOffline() || isBusy;
  const isPublished = status === 'published';

  return (
    <BottomBar>
      <HiddenWithKeyboard>
        <SaveProblem {...problemProps} />
        <OfflineNotice text={t('editor.offline')} />
      </HiddenWithKeyboard>
      <Row>
        {!isPublished && (
          <Button
            grows
            label={t('editor.publish')}
            isBusy={isUploading}
            disabled={isDisabled}
            onPress={() => savePlace({ publishes: true })}
          />
        )}
        <Button
          grows
          variant={isPublished ? 'primary' : 'secondary'}
          label={t(status === 'draft' ? 'editor.saveDraft' : 'editor.save')}
          disabled={isDisabled}
          onPress={() => savePlace({ publishes: false })}
        />
      </Row>
    </BottomBar>
  );
}
