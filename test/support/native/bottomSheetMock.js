import { useImperativeHandle, useState } from "react";
import { ScrollView, TextInput, View } from "react-native";

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = () => null;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

/** Like the real modal, renders nothing until present() is called. */
export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  return isPresented ? <View testID="sheet">{children}</View> : null;
}
