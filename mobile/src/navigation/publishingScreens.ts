import { AdminContentScreen } from '@/screens/admin/AdminContentScreen';
import { AdminDigestsScreen } from '@/screens/admin/AdminDigestsScreen';
import { AdminFeaturedImagesScreen } from '@/screens/admin/AdminFeaturedImagesScreen';
import { ContentListScreen } from '@/screens/community/ContentListScreen';

export const publishingScreens = {
  ContentList: ContentListScreen,
  AdminDigests: AdminDigestsScreen,
  AdminFeaturedImages: AdminFeaturedImagesScreen,
  AdminContent: AdminContentScreen,
};
