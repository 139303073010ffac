import { AdminMembersScreen } from '@/screens/admin/AdminMembersScreen';
import { AdminQueueScreen } from '@/screens/admin/AdminQueueScreen';
import { MemberImportScreen } from '@/screens/admin/MemberImportScreen';
import { PrivacyNoticeScreen } from '@/screens/profile/PrivacyNoticeScreen';
import { SignInScreen } from '@/screens/profile/SignInScreen';
import { VerifyEmailScreen } from '@/screens/profile/VerifyEmailScreen';

export const accountScreens = {
  SignIn: SignInScreen,
  VerifyEmail: VerifyEmailScreen,
  PrivacyNotice: PrivacyNoticeScreen,
  AdminQueue: AdminQueueScreen,
  AdminMembers: AdminMembersScreen,
  MemberImport: MemberImportScreen,
};
