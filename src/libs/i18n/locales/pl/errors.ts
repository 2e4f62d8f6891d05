import type { ErrorCode } from '@kapsel/domain/common';

export const errors = {
  offline: 'Brak internetu. Połącz się z siecią i spróbuj ponownie.',
  timeout: 'To trwa zbyt długo. Sprawdź połączenie i spróbuj ponownie.',
  unreachable:
    'Nie możemy połączyć się z serwerem. Spróbuj ponownie za chwilę.',
  internal: 'Coś poszło nie tak po naszej stronie. Spróbuj ponownie za chwilę.',
  invalid_input:
    'Niektóre dane są nieprawidłowe. Sprawdź je i spróbuj ponownie.',
  not_found: 'Tego już tu nie ma. Wróć i wybierz coś innego.',
  unauthenticated: 'Sesja wygasła. Zaloguj się ponownie.',
  profile_required: 'Najpierw uzupełnij swój profil.',
  account_suspended:
    'Twoje konto zostało zawieszone przez moderację. Jeśli to pomyłka, napisz do nas.',
  permission_denied: 'Nie masz do tego dostępu. Wróć i wybierz coś innego.',
  rate_limited: 'Zbyt wiele prób. Zrób krótką przerwę.',
  code_invalid: 'Nieprawidłowy kod. Sprawdź wiadomość i wpisz go ponownie.',
  code_expired: 'Ten kod wygasł. Poproś o nowy.',
  code_attempts_exceeded: 'Zbyt wiele błędnych prób. Poproś o nowy kod.',
  mail_failed:
    'Nie udało się wysłać wiadomości. Sprawdź adres i spróbuj ponownie.',
  outside_poland:
    'Kapsel działa tylko w Polsce. Przesuń pinezkę w inne miejsce.',
  availability_invalid: 'Wybierz termin w ciągu najbliższych 7 dni.',
  photo_invalid: 'Nie możemy użyć tego zdjęcia. Wybierz inne, do 5 MB.',
  already_reserved: 'Ktoś już zarezerwował tę paczkę',
  own_package: 'To Twoja paczka, więc nie możesz jej zarezerwować.',
  package_unavailable:
    'Ta paczka nie jest już dostępna. Poszukaj innej na mapie.',
  package_not_editable:
    'Zmieniać można tylko dostępną paczkę. Sprawdź jej status w Moich paczkach.',
  reservation_limit:
    'Możesz mieć najwyżej 3 rezerwacje naraz. Najpierw odbierz lub anuluj jedną z nich.',
  reservation_daily_limit:
    'Dzienny limit rezerwacji został wykorzystany. Chroni on adresy osób oddających.',
  reservation_ended:
    'Ta rezerwacja już się zakończyła. Jeśli paczka jest dostępna, można ją zarezerwować ponownie.',
  package_already_returned:
    'Zwrot tej paczki jest już zapisany. Odznacz ją i spróbuj ponownie.',
  report_too_soon: 'Stan tego samego punktu możesz zgłaszać co 10 minut.',
  product_already_verified:
    'Ten produkt jest już w rejestrze. Zeskanuj go ponownie, aby go zobaczyć.',
  own_content: 'Nie możesz tego zrobić z własną treścią.',
  already_resolved:
    'Ta sprawa się zmieniła lub jest już rozstrzygnięta. Sprawdź ją ponownie.',
  retryAfter: 'Spróbuj ponownie za {{duration}}.',
} satisfies Record<ErrorCode | 'retryAfter', string>;
