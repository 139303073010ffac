import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { CREDIT_SECTIONS } from '@/features/account/credits';
import { useSociety } from '@/features/account/useSociety';
import { NoticeSectionCard } from '@/features/privacy/NoticeSectionCard';
import { openLink } from '@/services/externalLinks';

export function CreditsScreen(): ReactElement {
  const society = useSociety();

  return (
    <ScreenLayout
      eyebrow="About"
      title="Atiya"
      subtitle="ꯑꯇꯤꯌꯥ is “sky” in Meiteilon."
      titleAccessory={<Logo size={64} />}
    >
      {society && (
        <RowGroup>
          <ListRow
            icon="mail-outline"
            title={society.name}
            subtitle={society.contactEmail}
            onPress={() => openLink(`mailto:${society.contactEmail}`)}
          />
        </RowGroup>
      )}
      <SectionHeader title="Credits" />
      {CREDIT_SECTIONS.map((section) => (
        <NoticeSectionCard key={section.title} {...section} />
      ))}
    </ScreenLayout>
  );
}
