import {createContext, use, useEffect, useState, type ReactElement, type ReactNode, type RefObject} from 'react';
import {Keyboard, type TextInput} from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FieldOrderContext = createContext<InputRef[] | null>(null);

/** Makes the return key of each text field inside move to the next one, in mounting order. */
export function FieldOrder({children}: {children: ReactNode}): ReactElement {
  const [inputRefs] = useState<InputRef[]>([]);
  return <FieldOrderContext value={inputRefs}>{children}</FieldOrderContext>;
}

/** Registers an input, and returns the function that leaves it for the next one. */
export function useFocusNextField(inputRef: InputRef): () => void {
  const inputRefs = use(FieldOrderContext);
  useEffect(() => {
    inputRefs?.push(inputRef);
    return () => void inputRefs?.splice(inputRefs.indexOf(inputRef), 1);
  }, [inputRefs, inputRef]);
  return () => {
    const nextInput = inputRefs?.[inputRefs.indexOf(inputRef) + 1]?.current;
    return nextInput ? nextInput.focus() : Keyboard.dismiss();
  };
}
