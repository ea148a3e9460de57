import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabParams } from '../navigation/routes';
import { useDebounced } from './forms';

const TYPING_MS = 120;

export interface CourseSearch {
  typed: string;
  setTyped(text: string): void;
  /** What was typed, once the typing pauses. */
  q: string;
}

/** The text of the Videos tab's search. The address holds it, so that a reload or a shared link gives the same hits. */
export function useCourseSearch(): CourseSearch {
  const navigation = useNavigation<NavigationProp<TabParams, 'Videos'>>();
  const inAddress = useRoute<RouteProp<TabParams, 'Videos'>>().params?.q ?? '';
  const [typed, setTyped] = useState(String(inAddress));
  const q = useDebounced(typed.trim(), TYPING_MS);
  useEffect(() => {
    if (q !== inAddress) navigation.setParams({ q: q || undefined });
  }, [q, inAddress, navigation]);
  return { typed, setTyped, q };
}
