import { AdminChallengesScreen } from '@/screens/admin/AdminChallengesScreen';
import { ChallengeScreen } from '@/screens/community/ChallengeScreen';
import { ChallengesScreen } from '@/screens/community/ChallengesScreen';
import { GalleryScreen } from '@/screens/community/GalleryScreen';
import { PhotoViewerScreen } from '@/screens/community/PhotoViewerScreen';

export const photoScreens = {
  Gallery: GalleryScreen,
  PhotoViewer: PhotoViewerScreen,
  Challenges: ChallengesScreen,
  Challenge: ChallengeScreen,
  AdminChallenges: AdminChallengesScreen,
};
