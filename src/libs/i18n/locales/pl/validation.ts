export const validation = {
  required: 'Uzupełnij to pole.',
  too_short: 'To za krótko. Dopisz kilka znaków.',
  too_long: 'To za długo. Skróć tekst.',
  invalid_characters: 'Usuń nieobsługiwane znaki.',
  invalid_email: 'Wpisz adres e-mail, na przykład ola@example.com.',
  invalid_tax_id: 'Ten NIP jest nieprawidłowy. Sprawdź wszystkie 10 cyfr.',
  no_containers: 'Dodaj co najmniej jedno opakowanie.',
  period_reversed: 'Data końcowa nie może być wcześniejsza niż początkowa.',
  period_too_long: 'Wybierz okres nie dłuższy niż dwa lata.',
  too_many_returned_containers: 'Jeden zwrot może mieć najwyżej 9999 opakowań.',
  too_many_containers: 'Limit to 2000 opakowań naraz.',
  invalid_barcode: 'Wpisz od 8 do 14 cyfr spod kodu kreskowego.',
  invalid_check_digit:
    'Ostatnia cyfra nie pasuje do reszty kodu. Porównaj go z etykietą.',
  choose_material: 'Wybierz rodzaj opakowania.',
  invalid_volume: 'Wpisz pojemność w mililitrach, np. 500.',
  volume_above_deposit_limit:
    'Kaucja obejmuje plastik do 3 l, puszki do 1 l i szkło zwrotne do 1,5 l.',
  invalid_deposit: 'Ta kaucja nie dotyczy takiego opakowania.',
  choose_reason: 'Wybierz powód.',
  invalid: 'Sprawdź tę wartość.',
};
