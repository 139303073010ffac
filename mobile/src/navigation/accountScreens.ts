import { AdminMembersScreen } from '@/screens/admin/AdminMembersScreen';
import { AdminQueueScreen } from '@/screens/admin/AdminQueueScreen';
import { MemberImportPreviewScreen } from '@/screens/admin/MemberImportPreviewScreen';
import { MemberImportScreen } from '@/screens/admin/MemberImportScreen';
import { ApplyScreen } from '@/screens/profile/ApplyScreen';
import { ChangeNameScreen } from '@/screens/profile/ChangeNameScreen';
import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { CreditsScreen } from '@/screens/profile/CreditsScreen';
import { ForgotPasswordScreen } from '@/screens/profile/ForgotPasswordScreen';
import { PrivacyNoticeScreen } from '@/screens/profile/PrivacyNoticeScreen';
import { ResetPasswordScreen } from '@/screens/profile/ResetPasswordScreen';
import { SignInScreen } from '@/screens/profile/SignInScreen';
import { SignUpScreen } from '@/screens/profile/SignUpScreen';
import { VerifyEmailScreen } from '@/screens/profile/VerifyEmailScreen';

export const accountScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  Apply: ApplyScreen,
  VerifyEmail: VerifyEmailScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  PrivacyNotice: PrivacyNoticeScreen,
  Credits: CreditsScreen,
  AdminQueue: AdminQueueScreen,
  AdminMembers: AdminMembersScreen,
  MemberImport: MemberImportScreen,
  MemberImportPreview: MemberImportPreviewScreen,
};
