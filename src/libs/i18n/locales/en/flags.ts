export const flags = {
  title: {
    package: 'Flag this package',
    pickup: 'Question this pickup',
    machine_report: 'Flag this report',
  },
  intro: {
    package:
      "A moderator will take a look. The giver won't see who flagged it.",
    pickup:
      "A moderator will look into the collector's account. A questioned pickup is left out of business reports.",
    machine_report:
      'If the status has simply changed since then, report the new one instead.',
  },
  reason: 'Reason',
  reasons: {
    fake: 'Fake or misleading',
    no_deposit: 'Containers without a deposit',
    payment_request: 'Asks for payment',
    offensive: 'Offensive or unsafe',
    missing: 'Nothing there at pickup',
    still_present: 'The package is still here',
    not_handed_over: 'Nobody came for it',
    wrong_status: 'The status was false',
    spam: 'Spam or repeated reports',
    other: 'Something else',
  },
  comment: 'What happened?',
  optionalComment: 'Details (optional)',
  submit: 'Send to moderators',
  outcome: {
    created: 'Thanks. A moderator will take a look.',
    already_flagged: 'We already have your flag. Thanks.',
  },
  flagReport: 'Flag report: {{status}}, {{time}}',
};
