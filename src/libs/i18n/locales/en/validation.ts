export const validation = {
  required: 'Fill in this field.',
  too_short: "That's too short. Add a few characters.",
  too_long: "That's too long. Shorten the text.",
  invalid_characters: 'Remove the unsupported characters.',
  invalid_email: 'Enter an e-mail address like ola@example.com.',
  invalid_tax_id: "This NIP isn't valid. Check all 10 digits.",
  no_containers: 'Add at least one container.',
  period_reversed: 'The end date must not be before the start date.',
  period_too_long: 'Choose a period of up to two years.',
  too_many_returned_containers: 'One return can hold up to 9,999 containers.',
  too_many_containers: 'The limit is 2,000 containers at a time.',
  invalid_barcode: 'Enter the 8 to 14 digits printed under the barcode.',
  invalid_check_digit:
    "The last digit doesn't match the rest of the code. Compare it with the label.",
  choose_material: 'Choose what the container is made of.',
  invalid_volume: 'Enter the volume in millilitres, for example 500.',
  volume_above_deposit_limit:
    'The deposit covers plastic up to 3 l, cans up to 1 l and reusable glass up to 1.5 l.',
  invalid_deposit: "This deposit doesn't apply to that material.",
  choose_reason: 'Choose a reason.',
  invalid: 'Check this value.',
};
