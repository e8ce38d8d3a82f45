import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, type View } from 'react-native';
import type { EditorPlace } from '../../../domain/place';
import { useMediaEditor } from '../../hooks/editor/useMediaEditor';
import { usePlaceEditor } from '../../hooks/editor/usePlaceEditor';
import { useSectionScroll, type SectionName } from '../../hooks/editor/useSectionScroll';
import { PAGE_CONTENT } from '../../theme/layout';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { BasicFields } from './BasicFields';
import { CheckFields } from './CheckFields';
import { LeaveGuard } from './LeaveGuard';
import { MediaFields } from './MediaFields';
import { RemovalCard } from './RemovalCard';
import { SaveBar } from './SaveBar';
import { STATUS_APPEARANCE } from './statusAppearance';
import { TrailheadFields } from './TrailheadFields';
import { TypeFields } from './TypeFields';

/** `place` is the saved state, or undefined before the first save. */
export function PlaceForm({ placeId, place }: { placeId: string; place: EditorPlace | undefined }) {
  const { t } = useTranslation();
  const { media = [], status = 'draft' } = place ?? {};
  const { scrollRef, revealSections, registerSection } = useSectionScroll();
  const editor = usePlaceEditor(placeId, place, revealSections);
  const mediaEditor = useMediaEditor(placeId, media, editor);

  const getSectionProps = (name: SectionName) => ({
    title: t(`editor.sections.${name}`),
    gap: 16,
    ref: (view: View | null) => registerSection(name, view),
  });

  return (
    <FormProvider {...editor.form}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_CONTENT}
      >
        <Notice
          {...STATUS_APPEARANCE[status]}
          text={t(`editor.statuses.${status}`)}
          detail={t(status === 'published' ? 'editor.visibleToAll' : 'editor.visibleToEditors')}
        />
        <Card {...getSectionProps('basics')}>
          <BasicFields />
        </Card>
        <Card {...getSectionProps('trailhead')}>
          <TrailheadFields />
        </Card>
        <Card {...getSectionProps('check')}>
          <CheckFields />
        </Card>
        <Card {...getSectionProps('details')}>
          <TypeFields />
        </Card>
        <Card {...getSectionProps('photo')}>
          <MediaFields kind="photo" media={media} editor={mediaEditor} />
        </Card>
        <Card {...getSectionProps('audio')}>
          <MediaFields kind="audio" media={media} editor={mediaEditor} />
        </Card>
        {place && (
          <RemovalCard isPublished={status === 'published'} onRemove={editor.removePlace} />
        )}
      </ScrollView>
      <SaveBar
        editor={editor}
        status={status}
        isUploading={mediaEditor.uploads.some((upload) => !upload.error)}
        onSelectRequirement={(requirement) => revealSections([requirement])}
      />
      <LeaveGuard
        hasPendingUploads={mediaEditor.uploads.some((upload) => !upload.file.refusal)}
        isDeleted={editor.isDeleted}
      />
    </FormProvider>
  );
}
