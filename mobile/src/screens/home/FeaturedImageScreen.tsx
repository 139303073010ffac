import type { FeaturedImage } from '@atiya/core/schemas/featuredImage';
import { formatCalendarDate } from '@atiya/core/time/formatting';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { CaptionedImage } from '@/features/images/CaptionedImage';

type Props = StaticScreenProps<{ image: FeaturedImage }>;

export function FeaturedImageScreen({ route }: Props): ReactElement {
  const { imageId, title, credit, date } = route.params.image;

  return (
    <ScreenLayout eyebrow={`Featured · ${formatCalendarDate(date, 'date')}`} title={title}>
      <CaptionedImage imageId={imageId} credit={credit} aspectRatio={1} />
    </ScreenLayout>
  );
}
