import { accountRoutes } from './account/routes';
import { applicationRoutes } from './applications/routes';
import { attendeeRoutes } from './attendees/routes';
import { authRoutes } from './auth/routes';
import { blockRoutes } from './blocks/routes';
import { challengeRoutes } from './challenges/routes';
import { conditionsRoutes } from './conditions/routes';
import { contentRoutes } from './content/routes';
import { digestRoutes } from './digests/routes';
import { eventRoutes } from './events/routes';
import { featuredImageRoutes } from './featured-images/routes';
import { imageRoutes } from './images/routes';
import { issRoutes } from './iss/routes';
import { journalRoutes } from './journal/routes';
import { memberRoutes } from './members/routes';
import { photoRoutes } from './photos/routes';
import { privacyRoutes } from './privacy/routes';
import { registrationRoutes } from './registrations/routes';
import { replyRoutes } from './replies/routes';
import { reportRoutes } from './reports/routes';
import { skyEventRoutes } from './sky-events/routes';
import { spotRoutes } from './spots/routes';
import { systemRoutes } from './system/routes';
import { threadRoutes } from './threads/routes';

export const ROUTE_PLUGINS = [
  accountRoutes,
  applicationRoutes,
  attendeeRoutes,
  authRoutes,
  blockRoutes,
  challengeRoutes,
  conditionsRoutes,
  contentRoutes,
  digestRoutes,
  eventRoutes,
  featuredImageRoutes,
  imageRoutes,
  issRoutes,
  journalRoutes,
  memberRoutes,
  photoRoutes,
  privacyRoutes,
  registrationRoutes,
  replyRoutes,
  reportRoutes,
  skyEventRoutes,
  spotRoutes,
  systemRoutes,
  threadRoutes,
];
