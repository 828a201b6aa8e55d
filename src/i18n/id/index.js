import admin from './admin.json';
import applications from './applications.json';
import apply from './apply.json';
import attachments from './attachments.json';
import auth from './auth.json';
import common from './common.json';
import domain from './domain.json';
import errors from './errors.json';
import fulfilment from './fulfilment.json';
import handover from './handover.json';
import home from './home.json';
import notifications from './notifications.json';
import payment from './payment.json';
import preferences from './preferences.json';
import privacy from './privacy.json';
import production from './production.json';
import profile from './profile.json';
import queue from './queue.json';
import report from './report.json';
import review from './review.json';

export const id = {
  admin,
  applications,
  apply,
  attachments,
  auth,
  common,
  domain,
  errors,
  fulfilment,
  handover,
  home,
  notifications,
  payment,
  preferences,
  privacy,
  production,
  profile,
  queue,
  report,
  review,
};
