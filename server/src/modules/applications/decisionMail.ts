import type { Application } from '@atiya/core/schemas/application';
import type { Society } from '@atiya/core/schemas/society';

import type { Mail } from '../../adapters/mailer';

/** Omits the applicant's name: anyone can apply with any address, and could put a message in it. */
export function createDecisionMail(application: Application, society: Society): Mail {
  if (application.status === 'approved') {
    return {
      recipient: application.email,
      subject: `Welcome to ${society.name}`,
      body: `Your membership application is approved. Your membership number is ${application.membershipNo}.\n\nOpen the Atiya app, go to Profile and choose "Sign up" with this email address.`,
    };
  }
  return {
    recipient: application.email,
    subject: `Your application to ${society.name}`,
    body: `Thank you for applying. We are sorry that your membership application was not approved this time.\n\nThe sky tools, event listings and public guides in Atiya stay open to you. If you have a question, write to ${society.contactEmail}.`,
  };
}
