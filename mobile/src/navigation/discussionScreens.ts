import { DiscussionsScreen } from '@/screens/community/DiscussionsScreen';

export const discussionScreens = {
  Discussions: DiscussionsScreen,
};
