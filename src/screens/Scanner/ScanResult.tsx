import { useEffect } from 'react';
import { useProductLookup } from '../../components/scanner/useProductLookup';
import { FoundProduct } from './FoundProduct';
import { MissingProduct } from './MissingProduct';
import { ResultActions, type ResultActionsProps } from './ResultActions';
import { ResultSkeleton } from './ResultSkeleton';
import type { RecentScan } from './useRecentScans';

interface ScanResultProps extends Omit<ResultActionsProps, 'lookup'> {
  onSettled(scan: RecentScan): void;
}

export function ScanResult({ onSettled, ...actionProps }: ScanResultProps) {
  const { barcode } = actionProps;
  const lookup = useProductLookup(barcode);
  const { status, product } = lookup;

  useEffect(() => {
    if (status !== 'loading' && status !== 'mistyped') {
      onSettled({ barcode, product });
    }
  }, [barcode, status, product, onSettled]);

  return (
    <>
      {status === 'loading' && <ResultSkeleton barcode={barcode} />}
      {status === 'found' && <FoundProduct product={product} />}
      {status !== 'loading' && status !== 'found' && (
        <MissingProduct barcode={barcode} status={status} />
      )}
      <ResultActions {...actionProps} lookup={lookup} />
    </>
  );
}
