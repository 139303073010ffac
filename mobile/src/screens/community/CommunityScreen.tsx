import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { CurrentChallengeSection } from '@/features/challenges/CurrentChallengeSection';
import { MemberSection } from '@/features/community/MemberSection';
import { SkyToolTiles } from '@/features/community/SkyToolTiles';
import { ReadSection } from '@/features/content/ReadSection';
import { GallerySection } from '@/features/photos/GallerySection';
import { refetchServerQueries } from '@/services/queryClient';

export function CommunityScreen(): ReactElement {
  return (
    <ScreenLayout
      eyebrow="Learn, observe, share"
      title="Community"
      onRefresh={refetchServerQueries}
    >
      <SkyToolTiles />
      <CurrentChallengeSection />
      <ReadSection />
      <GallerySection />
      <MemberSection />
    </ScreenLayout>
  );
}
