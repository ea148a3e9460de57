import { allLanguages, describeLanguage } from '@vlm/contract/languages';
import { type ReactElement, useMemo } from 'react';
import { PickerField } from './ui';

interface Props {
  label: string;
  value: string;
  onChange(tag: string): void;
  hint?: string;
  error?: string;
}

/** Picks any named language. The current one comes first, even a regional one that the list lacks. */
export function LanguageField(props: Props): ReactElement {
  const { value } = props;
  const options = useMemo(
    () =>
      [...new Set([value, ...allLanguages.map(({ code }) => code)])].filter(Boolean).map((code) => {
        const { name, nativeName } = describeLanguage(code);
        return { value: code, label: name, hint: nativeName === name ? undefined : nativeName };
      }),
    [value],
  );
  return <PickerField {...props} options={options} />;
}
