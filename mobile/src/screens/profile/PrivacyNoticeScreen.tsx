import {
  createContactSection,
  PRIVACY_SECTIONS,
  PRIVACY_SUMMARY,
  TERMS_VERSION_LABEL,
} from '@atiya/core/privacy/privacyNotice';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useSociety } from '@/features/account/useSociety';
import { NoticeSectionCard } from '@/features/privacy/NoticeSectionCard';

export function PrivacyNoticeScreen(): ReactElement {
  const society = useSociety();

  return (
    <ScreenLayout eyebrow="In plain words" title="Privacy and your data" subtitle={PRIVACY_SUMMARY}>
      <NoticeSectionCard icon="person-outline" {...PRIVACY_SECTIONS.linked} />
      <NoticeSectionCard icon="location-outline" {...PRIVACY_SECTIONS.unlinked} />
      <NoticeSectionCard icon="download-outline" {...PRIVACY_SECTIONS.control} />
      <NoticeSectionCard icon="people-outline" {...PRIVACY_SECTIONS.rules} />
      {society && <NoticeSectionCard icon="mail-outline" {...createContactSection(society)} />}
      <AppText variant="caption">{TERMS_VERSION_LABEL}</AppText>
    </ScreenLayout>
  );
}
