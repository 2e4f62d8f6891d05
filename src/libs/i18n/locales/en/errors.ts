import type { ErrorCode } from '@kapsel/domain/common';

export const errors = {
  offline: "You're offline. Connect to the internet and try again.",
  timeout: 'This is taking too long. Check your connection and try again.',
  unreachable: "We can't reach Kapsel right now. Try again in a moment.",
  internal: 'Something went wrong on our side. Try again in a moment.',
  invalid_input: "Some details aren't right. Check them and try again.",
  not_found: 'This is no longer here. Go back and choose something else.',
  unauthenticated: 'Your session has ended. Sign in again.',
  profile_required: 'Finish setting up your profile first.',
  account_suspended:
    "A moderator has suspended your account. Contact us if you think it's a mistake.",
  permission_denied:
    "You don't have access to this. Go back and choose something else.",
  rate_limited: 'Too many attempts. Take a short break.',
  code_invalid: "That code isn't right. Check the e-mail and enter it again.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong codes. Ask for a new one.',
  mail_failed: "We couldn't send the e-mail. Check the address and try again.",
  outside_poland:
    'Kapsel works only in Poland. Move the pin to a place in Poland.',
  availability_invalid: 'Choose an end time within the next 7 days.',
  photo_invalid: "We can't use this photo. Choose another one, up to 5 MB.",
  already_reserved: 'Already reserved',
  own_package: "This is your own package, so you can't reserve it.",
  package_unavailable:
    'This package is no longer available. Look for another one on the map.',
  package_not_editable:
    'Only an open package can be changed. Check its status in My packages.',
  reservation_limit:
    'You can hold 3 reservations at a time. Pick up or cancel one first.',
  reservation_daily_limit:
    "You've reached the daily reservation limit, which protects givers' addresses.",
  reservation_ended:
    'This reservation has ended. If the package is still open, it can be reserved again.',
  package_already_returned:
    'A return is already logged for this package. Deselect it and try again.',
  report_too_soon: 'You can report the same machine once every 10 minutes.',
  product_already_verified:
    'This product is already in the registry. Scan it again to see it.',
  own_content: "You can't do this with your own content.",
  already_resolved:
    'This has changed or has already been decided. Take another look.',
  retryAfter: 'You can try again in {{duration}}.',
} satisfies Record<ErrorCode | 'retryAfter', string>;
