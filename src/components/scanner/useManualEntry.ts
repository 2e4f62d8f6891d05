import { useState } from 'react';

/** The typed code outlives the form, so that a mistyped one can be corrected. */
export function useManualEntry(onSubmit: (barcode: string) => void) {
  const [text, setText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function submitBarcode(barcode: string) {
    setIsSheetOpen(false);
    setText('');
    onSubmit(barcode);
  }

  return {
    formProps: { text, onChangeText: setText, onSubmit: submitBarcode },
    setText,
    isSheetOpen,
    setIsSheetOpen,
  };
}

export type ManualEntry = ReturnType<typeof useManualEntry>;
