import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { PhotoEditForm } from '@/features/photos/PhotoEditForm';
import { usePhoto } from '@/features/photos/photoQueries';
import { useFirstDefined } from '@/hooks/useFirstDefined';

type Props = StaticScreenProps<{ photoId: string }>;

export function PhotoEditorScreen({ route }: Props): ReactElement {
  const query = usePhoto(route.params.photoId);
  const photo = useFirstDefined(query.data);

  if (photo !== undefined) return <PhotoEditForm photo={photo} />;
  return (
    <ScreenLayout eyebrow="Astrophotography" title="Edit photo">
      <QueryContent query={query}>{() => null}</QueryContent>
    </ScreenLayout>
  );
}
