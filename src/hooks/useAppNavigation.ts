import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { SUBJECT_ROUTES } from '../constants/subjects';
import type { Subject } from '../services/api';
import type { ParameterlessRouteName, Routes } from '../types/routes';

/** Typed navigation for a screen's parts. Inside a `Sheet`, `push`, `replace` and `pop` are missing. */
export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation() as unknown as NativeStackNavigationProp<Routes>;
}

export function useOpenRoute(): (name: ParameterlessRouteName) => void {
  const navigation = useAppNavigation();
  return (name) => navigation.dispatch(CommonActions.navigate(name));
}

/** The returned function opens the screen of `subject`, if its type has one. */
export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useAppNavigation();
  return ({ type, id }) => {
    const target = SUBJECT_ROUTES[type]?.(id);
    if (target) navigation.dispatch(CommonActions.navigate(target.name, target.params));
  };
}
