import { BlockedMembersScreen } from '@/screens/community/BlockedMembersScreen';
import { DiscussionsScreen } from '@/screens/community/DiscussionsScreen';
import { ReplyEditorScreen } from '@/screens/community/ReplyEditorScreen';
import { ThreadEditorScreen } from '@/screens/community/ThreadEditorScreen';
import { ThreadScreen } from '@/screens/community/ThreadScreen';

export const discussionScreens = {
  Discussions: DiscussionsScreen,
  Thread: ThreadScreen,
  ThreadEditor: ThreadEditorScreen,
  ReplyEditor: ReplyEditorScreen,
  BlockedMembers: BlockedMembersScreen,
};
