import { getAccessState } from '@atiya/core/rules/access';
import { useNavigation } from '@react-navigation/native';

import type { LabelledAction } from '@/components/TextButton';
import { openLink } from '@/services/externalLinks';
import { useMember } from '@/state/sessionStore';

import { useSociety } from './useSociety';

export type AccessRequirement = { message: string; action?: LabelledAction };

/** Returns why the user fails the access test and what to do about it, or null if they pass. */
export function useAccessRequirement(): AccessRequirement | null {
  const navigation = useNavigation();
  const contactEmail = useSociety()?.contactEmail;
  const accessState = getAccessState(useMember());

  switch (accessState) {
    case 'verified':
      return null;
    case 'guest':
      return {
        message: 'Sign in as an approved member with a verified email to take part.',
        action: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
      };
    case 'unverified':
      return {
        message: 'Your membership is approved. Verify your email to take part.',
        action: { label: 'Verify your email', onPress: () => navigation.navigate('VerifyEmail') },
      };
    case 'applicant':
      return { message: 'The society has not approved your membership yet.' };
    case 'suspended':
      return {
        message: `Your membership is suspended. Contact ${contactEmail ?? 'the society'} to restore it.`,
        action: contactEmail
          ? { label: 'Email the society', onPress: () => openLink(`mailto:${contactEmail}`) }
          : undefined,
      };
  }
}
