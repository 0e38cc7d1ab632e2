import { useEffect } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SheetEditsContext } from '../ui/Sheet';

/** Makes the enclosing `Sheet` ask before it is dismissed while the form of `control` is edited. */
export function SheetDiscardGuard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): null {
  const setHasEdits = useRequiredContext(SheetEditsContext, 'SheetEditsContext');
  const { isDirty } = useFormState({ control });
  useEffect(() => {
    setHasEdits(isDirty);
    return () => setHasEdits(false);
  }, [isDirty, setHasEdits]);
  return null;
}
