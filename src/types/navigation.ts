import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RootStackParamList = {
  Library: undefined;
  DesignPicker: undefined;
  Editor: { cardId: string };
  Preview: { cardId: string };
  Trash: undefined;
  Backup: undefined;
  About: undefined;
};

export type RouteProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
