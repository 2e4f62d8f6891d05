export const legal = {
  operator: 'Usługodawca',
  terms: {
    title: 'Regulamin',
    summary:
      'Kapsel jest bezpłatny. Oddajesz opakowania za darmo, a kaucję zatrzymuje osoba, która je odbierze.',
    sections: {
      service: {
        heading: 'Usługa',
        body: '{{operatorName}} prowadzi aplikację Kapsel. Łączy ona osoby, które mają opakowania kaucyjne, z osobami, które je zwrócą, pokazuje punkty zwrotu i sprawdza kody kreskowe. Działa w Polsce i wymaga telefonu z Androidem lub iPhone’a, internetu oraz adresu e-mail.\nKapsel nie jest operatorem systemu kaucyjnego. Nie przyjmuje płatności i nie wypłaca kaucji.',
      },
      account: {
        heading: 'Twoje konto',
        body: 'Zakładając konto, akceptujesz ten regulamin. Logujesz się kodem wysłanym na Twój adres e-mail, więc nikomu go nie podawaj. Konto firmowe wymaga prawdziwej nazwy firmy i numeru NIP. Umowę możesz rozwiązać w każdej chwili, usuwając konto w Profilu.',
      },
      packages: {
        heading: 'Paczki i rezerwacje',
        body: 'Paczka to prezent, więc nie żądaj za nią zapłaty. Wystawiaj tylko własne, puste i niezgniecione opakowania ze znakiem kaucji i licz je uczciwie.\nRezerwacja trwa 3 godziny. Naraz możesz mieć najwyżej trzy. Anuluj rezerwację, jeśli nie możesz przyjść: wygasłe rezerwacje przez 30 dni liczą się jako nieodebrane, a wystawiający widzą ich liczbę. Dzienne limity chronią adresy wystawiających. Adresu używaj tylko do odbioru danej paczki.',
      },
      conduct: {
        heading: 'Czego nie wolno',
        body: 'Zabronione są treści bezprawne i obraźliwe, fikcyjne paczki, fałszywe zgłoszenia stanu automatów, reklama, nękanie i zbieranie cudzych danych. Pozwalasz nam pokazywać innym to, co dodajesz. Punkty zwrotu, zgłoszenia stanu i produkty zostają w aplikacji bez Twojej nazwy, także po usunięciu konta.',
      },
      moderation: {
        heading: 'Moderacja',
        body: 'Każdy może zgłosić paczkę lub błędny stan automatu. Paczkę zgłoszoną przez trzy osoby ukrywamy automatycznie do decyzji moderatora. Moderatorzy mogą ukrywać treści i zawiesić konto, które łamie regulamin. Odwołanie wyślij na {{operatorEmail}}.',
      },
      accuracy: {
        heading: 'Czego nie gwarantujemy',
        body: 'Użytkownicy sami umawiają się na odbiór, a my nie sprawdzamy ich tożsamości. Stany automatów i część produktów pochodzą od użytkowników i mogą być błędne lub nieaktualne. Kwoty, masy, odległości i raporty firmowe to szacunki, a nie dokumenty księgowe. Nie ogranicza to Twoich praw konsumenta.',
      },
      complaints: {
        heading: 'Reklamacje',
        body: 'Napisz na {{operatorEmail}} z adresu swojego konta i opisz problem. Odpowiadamy w ciągu 14 dni. Obowiązuje prawo polskie.',
      },
    },
  },
  privacy: {
    title: 'Polityka prywatności',
    summary:
      'Twój dokładny adres widzi tylko osoba, która zarezerwuje Twoją paczkę. Nie wyświetlamy reklam i nie sprzedajemy danych.',
    sections: {
      controller: {
        heading: 'Kto odpowiada za dane',
        body: '{{operatorName}} jest administratorem Twoich danych osobowych. Przetwarzamy je, aby świadczyć usługę (art. 6 ust. 1 lit. b RODO), oraz w prawnie uzasadnionym interesie, aby zapobiegać nadużyciom i usuwać błędy (art. 6 ust. 1 lit. f). Podanie danych jest dobrowolne, ale konto wymaga adresu e-mail i nazwy.',
      },
      data: {
        heading: 'Co przechowujemy',
        body: 'Adres e-mail, imię lub nazwę, język i ustawienia powiadomień. W przypadku firmy także jej nazwę i NIP.\nTo, co robisz w aplikacji: paczki z adresem, notatką i zdjęciem, rezerwacje (także nieodebrane), wiadomości, zwroty, alerty, blokady, zgłoszenia, punkty zwrotu, stany automatów i zaproponowane produkty.',
      },
      visibility: {
        heading: 'Co widzą inni',
        body: 'Zalogowane osoby widzą zawartość paczki, warunki odbioru, okolicę, punkt oddalony o najwyżej 150 m od prawdziwego i losowy identyfikator konta wystawiającego. Twoją nazwę, adres, notatkę i zdjęcie widzi tylko osoba rezerwująca, do końca rezerwacji lub zakończenia paczki. Ty widzisz nazwę tej osoby, także później w historii paczki. Obie strony widzą nawzajem liczbę przekazanych i ostatnio nieodebranych paczek.\nInni użytkownicy nie widzą, kto dodał stan automatu lub punkt zwrotu. Moderatorzy widzą zgłoszenia i ich autorów, z wyjątkiem osoby, która nie zastała paczki. Widzą też notatkę i autora zgłoszonej paczki, autora zgłoszonego stanu automatu, zaproponowanego produktu lub usuniętego punktu zwrotu, osobę, której odbiór zakwestionowano, oraz nazwy i statystyki kont. Nie widzą dokładnych adresów ani zdjęć paczek. Mogą wyszukać konto po adresie e-mail.',
      },
      location: {
        heading: 'Lokalizacja i aparat',
        body: 'Nie zapisujemy Twoich tras. Aplikacja używa lokalizacji tylko wtedy, gdy jest otwarta. Wysyła punkt na nasz serwer, aby znaleźć adres lub pobliskie miejsca, i pobiera oglądany obszar mapy. Zapisujemy dokładne położenie dodanej paczki lub punktu zwrotu, a dla alertów tylko przybliżone.\nKody kreskowe odczytuje Twój telefon, a obraz z aparatu nie jest wysyłany. Ze zdjęć usuwamy lokalizację i inne metadane.',
      },
      mail: {
        heading: 'E-maile',
        body: 'Wysyłamy kody logowania oraz powiadomienia o rezerwacjach i wiadomościach, których nie odczytasz w ciągu 2 minut. Te powiadomienia wyłączysz w Ustawieniach. Alerty z okolicy wysyłamy e-mailem tylko na Twoją prośbę. Nie wysyłamy reklam.',
      },
      retention: {
        heading: 'Jak długo przechowujemy dane',
        body: 'Profil, paczki i zwroty: do usunięcia konta.\nZdjęcia: 30 dni od zamknięcia paczki.\nWiadomości, powiadomienia i stany automatów: 30 dni.\nZgłoszenia i decyzje moderatorów: 180 dni od decyzji.\nKody logowania: 10 minut.\nSkróty adresów e-mail i IP, które ograniczają próby logowania: 1 godzinę.\nKopie zapasowe bazy, w których mogą być jeszcze usunięte dane: 7 dni.\nWygasłe dane znikają zwykle w ciągu doby. Gdy usuniesz konto, kasujemy Twoje dane osobowe. Zawartość i przybliżona okolica paczek oraz Twój wkład w mapę i rejestr produktów zostają, bez powiązania z Tobą.',
      },
      recipients: {
        heading: 'Kto przetwarza dane dla nas',
        body: 'Google (Firebase) utrzymuje bazę danych, logowanie i nasz serwer, którego logi techniczne zawierają adresy IP. E-maile doręcza nasz dostawca poczty.\nSentry otrzymuje raporty o awariach: błąd, wersję aplikacji oraz dane telefonu i jego systemu, bez Twojej nazwy, adresu e-mail i lokalizacji. Raport o awarii kodu natywnego zawiera też losowy identyfikator instalacji.\nGoogle ML Kit, który odczytuje kody kreskowe, oraz Google Maps SDK na Androidzie wysyłają do Google własne statystyki użycia i wydajności. Na iPhonie widok mapy zapewnia Apple.\nFirmy te mogą przetwarzać dane poza Europejskim Obszarem Gospodarczym.',
      },
      rights: {
        heading: 'Twoje prawa',
        body: 'W aplikacji poprawisz profil, pobierzesz swoje dane i usuniesz konto. Aby uzyskać dostęp do pozostałych danych, ograniczyć przetwarzanie lub wnieść sprzeciw, napisz na {{operatorEmail}}. Możesz też złożyć skargę do Prezesa Urzędu Ochrony Danych Osobowych (uodo.gov.pl).',
      },
    },
  },
  licences: {
    title: 'Licencje',
    summary:
      'Kapsel powstał dzięki otwartym danym i otwartemu oprogramowaniu. Dziękujemy wszystkim, którzy je tworzą.',
    dataTitle: 'Dane mapy i adresów',
    librariesTitle: 'Główne biblioteki open source',
    data: {
      openStreetMap: {
        owner: '© autorzy OpenStreetMap',
        usage:
          'Ulice, budynki, pokrycie terenu i adresy. ODbL 1.0, która obejmuje też naszą bazę adresów.',
      },
      localities: {
        owner: 'GUGiK, Państwowy Rejestr Nazw Geograficznych',
        usage: 'Nazwy miejscowości, konwersja: Polish geonames. CC BY 4.0.',
      },
      borders: {
        owner: 'Główny Urząd Geodezji i Kartografii',
        usage: 'Granice i drogi (dane przetworzone). Urzędowe dane geodezyjne.',
      },
      warsaw: { owner: 'm.st. Warszawa', usage: 'Punkty adresowe. CC BY.' },
      shelters: {
        owner: 'Komenda Główna Państwowej Straży Pożarnej',
        usage: 'Adresy punktów schronienia (dane przetworzone). CC BY 4.0.',
      },
      schools: {
        owner: 'MEN, Rejestr Szkół i Placówek Oświatowych',
        usage:
          'Adresy szkół, marzec 2022 (dane przetworzone). Informacja sektora publicznego.',
      },
      geoNames: {
        owner: 'GeoNames',
        usage: 'Miejscowości i liczba ludności. CC BY 4.0.',
      },
      railways: {
        owner: 'PolishTrainsGTFS',
        usage: 'Linie kolejowe. CC0 1.0.',
      },
      naturalEarth: {
        owner: 'Natural Earth',
        usage: 'Rzeki i kraje sąsiednie. Domena publiczna.',
      },
    },
  },
};
