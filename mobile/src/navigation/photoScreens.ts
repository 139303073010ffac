import { AdminChallengesScreen } from '@/screens/admin/AdminChallengesScreen';
import { ChallengeEditorScreen } from '@/screens/admin/ChallengeEditorScreen';
import { ChallengeScreen } from '@/screens/community/ChallengeScreen';
import { ChallengesScreen } from '@/screens/community/ChallengesScreen';
import { ChallengeSubmissionScreen } from '@/screens/community/ChallengeSubmissionScreen';
import { GalleryScreen } from '@/screens/community/GalleryScreen';
import { PhotoEditorScreen } from '@/screens/community/PhotoEditorScreen';
import { PhotoUploadScreen } from '@/screens/community/PhotoUploadScreen';
import { PhotoViewerScreen } from '@/screens/community/PhotoViewerScreen';

export const photoScreens = {
  Gallery: GalleryScreen,
  PhotoViewer: PhotoViewerScreen,
  PhotoUpload: PhotoUploadScreen,
  PhotoEditor: PhotoEditorScreen,
  Challenges: ChallengesScreen,
  Challenge: ChallengeScreen,
  ChallengeSubmission: ChallengeSubmissionScreen,
  AdminChallenges: AdminChallengesScreen,
  ChallengeEditor: ChallengeEditorScreen,
};
