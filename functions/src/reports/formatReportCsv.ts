import type { Language } from '@kapsel/domain/common';
import {
  CONTAINER_CLASSES,
  type ContainerCounts,
  getDepositValue,
  getTotalCount,
  getWeightGrams,
} from '@kapsel/domain/containers';
import type { BusinessReport, Pickup } from '@kapsel/domain/reports';
import type { Profile } from '@kapsel/domain/users';
import { stringify } from 'csv-stringify/sync';

// Polish Excel needs the byte order mark, semicolons and decimal commas.
const DIALECTS = {
  pl: {
    bom: true,
    delimiter: ';',
    decimalSeparator: ',',
    totalLabel: 'Razem',
    header: [
      'Firma',
      'NIP',
      'Okres od',
      'Okres do',
      'Data odbioru',
      'Numer paczki',
      'Miejscowość lub okolica',
      'Liczba odbiorów',
      'Butelki plastikowe',
      'Puszki',
      'Szkło zwrotne',
      'Opakowania łącznie',
      'Szacowana wartość (PLN)',
      'Szacowana masa (kg)',
    ],
  },
  en: {
    bom: false,
    delimiter: ',',
    decimalSeparator: '.',
    totalLabel: 'Total',
    header: [
      'Company',
      'NIP',
      'Period from',
      'Period to',
      'Pickup date',
      'Package ID',
      'Locality or area',
      'Pickups',
      'Plastic bottles',
      'Cans',
      'Reusable glass',
      'All containers',
      'Estimated value (PLN)',
      'Estimated weight (kg)',
    ],
  },
};

interface ReportCsvInput {
  company: Pick<Profile, 'companyName' | 'taxId'>;
  report: BusinessReport;
  pickups: readonly Pickup[];
  language: Language;
}

/** One table: a header, a row for each completed pickup, and a row of totals. */
export function formatReportCsv({
  company,
  report,
  pickups,
  language,
}: ReportCsvInput): string {
  const { bom, delimiter, decimalSeparator, totalLabel, header } =
    DIALECTS[language];
  const formatDecimal = (value: number, digitCount: number) =>
    value.toFixed(digitCount).replace('.', decimalSeparator);
  const createRow = (
    labels: string[],
    pickupCount: number,
    counts: ContainerCounts,
  ) => [
    company.companyName,
    company.taxId,
    report.period.from,
    report.period.to,
    ...labels,
    pickupCount,
    ...CONTAINER_CLASSES.map(key => counts[key]),
    getTotalCount(counts),
    formatDecimal(getDepositValue(counts), 2),
    formatDecimal(getWeightGrams(counts) / 1000, 3),
  ];

  const pickupRows = pickups
    .filter(pickup => pickup.isCompleted)
    .map(({ date, packageId, areaLabel, counts }) =>
      createRow([date, packageId, areaLabel], 1, counts),
    );
  const totalRow = createRow(
    [totalLabel, '', ''],
    report.pickupCount,
    report.counts,
  );
  return stringify([header, ...pickupRows, totalRow], {
    bom,
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
}
