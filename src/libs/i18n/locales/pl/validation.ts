export const validation = {
  required: 'Uzupełnij to pole.',
  too_short: 'To za krótko. Dopisz kilka znaków.',
  too_long: 'To za długo. Skróć tekst.',
  invalid_characters: 'Usuń nieobsługiwane znaki.',
  invalid_email: 'Wpisz adres e-mail, np. ola@example.com.',
  invalid_tax_id: 'Ten NIP jest nieprawidłowy. Sprawdź wszystkie 10 cyfr.',
  no_containers: 'Dodaj co najmniej jedno opakowanie.',
  too_many_returned_containers: 'Jeden zwrot może mieć najwyżej 9999 opakowań.',
  too_many_containers: 'Limit to 2000 opakowań naraz.',
  invalid: 'Sprawdź tę wartość.',
};
