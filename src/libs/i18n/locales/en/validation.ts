export const validation = {
  required: 'Fill in this field.',
  too_short: "That's too short. Add a few characters.",
  too_long: "That's too long. Shorten the text.",
  invalid_characters: 'Remove the unsupported characters.',
  invalid_email: 'Enter an e-mail address like ola@example.com.',
  invalid_tax_id: "This NIP isn't valid. Check all 10 digits.",
  no_containers: 'Add at least one container.',
  too_many_returned_containers: 'One return can hold up to 9,999 containers.',
  too_many_containers: 'The limit is 2,000 containers at a time.',
  invalid: 'Check this value.',
};
