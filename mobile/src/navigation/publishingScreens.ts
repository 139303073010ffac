import { AdminContentScreen } from '@/screens/admin/AdminContentScreen';
import { AdminDigestsScreen } from '@/screens/admin/AdminDigestsScreen';
import { AdminFeaturedImagesScreen } from '@/screens/admin/AdminFeaturedImagesScreen';
import { ContentEditorScreen } from '@/screens/admin/ContentEditorScreen';
import { ContentPreviewScreen } from '@/screens/admin/ContentPreviewScreen';
import { DigestEditorScreen } from '@/screens/admin/DigestEditorScreen';
import { FeaturedImageEditorScreen } from '@/screens/admin/FeaturedImageEditorScreen';
import { ContentDetailScreen } from '@/screens/community/ContentDetailScreen';
import { ContentListScreen } from '@/screens/community/ContentListScreen';
import { FeaturedImageScreen } from '@/screens/home/FeaturedImageScreen';

export const publishingScreens = {
  FeaturedImage: FeaturedImageScreen,
  ContentList: ContentListScreen,
  ContentDetail: ContentDetailScreen,
  AdminDigests: AdminDigestsScreen,
  DigestEditor: DigestEditorScreen,
  AdminFeaturedImages: AdminFeaturedImagesScreen,
  FeaturedImageEditor: FeaturedImageEditorScreen,
  AdminContent: AdminContentScreen,
  ContentEditor: ContentEditorScreen,
  ContentPreview: ContentPreviewScreen,
};
