import { describeLanguage } from '@vlm/contract/languages';
import type { Track } from '@vlm/contract/subtitles';
import type { Language } from '@vlm/contract/translations';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { subtitleText as text } from '../../constants/subtitles';
import { type SubtitleChoices, type Subtitles, trackFor } from '../../lib/subtitles';
import { space } from '../../lib/tokens';
import {
  Badge,
  Button,
  ChoiceGroup,
  type Option,
  type PickerOption,
  PickerSheet,
  Sheet,
  SwitchRow,
  Text,
} from '../ui';

/** No language has this tag. */
const OFF = '';

const sizes = Object.entries(text.sizes).map(([value, label]) => ({ value, label })) as Option<
  SubtitleChoices['size']
>[];

function optionOf(lang: string, note?: string): Option {
  const { name, nativeName } = describeLanguage(lang);
  return {
    value: lang,
    label: name,
    // The mark keeps a right-to-left name in line with the rest.
    hint: [nativeName !== name && `\u200e${nativeName}`, note].filter(Boolean).join(' · '),
  };
}

/** People's tracks, then the languages that this student reads. The rest are under Translate. */
function languageOptions({ tracks, sourceLang, lang, choices, targets }: Subtitles): Option[] {
  const people = tracks.filter(({ origin }) => origin === 'person').map((track) => track.lang);
  const recent = choices.recent.filter((tag) => tracks.some((track) => track.lang === tag));
  const noteOf = (tag: string): string | undefined =>
    tag === sourceLang ? text.original : people.includes(tag) ? undefined : text.machine;
  const own = targets?.suggested ? [trackFor(tracks, targets.suggested)?.lang ?? targets.suggested] : [];
  const shown = [...new Set([sourceLang, ...people, ...own, lang, ...recent])];
  return [{ value: OFF, label: text.off }, ...shown.map((tag) => optionOf(tag, noteOf(tag)))];
}

function targetOption({ code, quality }: Language, tracks: Track[]): PickerOption {
  const track = trackFor(tracks, code);
  const weak = quality !== 'good' && track?.origin !== 'person';
  const trailing = (weak || track) && (
    <>
      {weak && <Badge label={text.quality[quality]} tone={quality === 'rough' ? 'warning' : 'neutral'} />}
      {track && <Badge label={text.ready} tone="success" />}
    </>
  );
  return { ...optionOf(code), trailing };
}

interface Props {
  subtitles: Subtitles;
  visible: boolean;
  onClose(): void;
}

/** The sheet of subtitle settings, and behind its Translate button the list of languages. */
export function SubtitlePicker({ subtitles, visible, onClose }: Props): ReactElement {
  const { available, choices, change, prepare, choose, lang, sourceLang, targets, tracks } = subtitles;
  const [translating, setTranslating] = useState(false);
  const listIsNext = useRef(false);

  const likely = visible ? (targets?.suggested ?? choices.recent[0]) : undefined;
  useEffect(() => void (likely && prepare(likely)), [likely, prepare]);

  function openList(): void {
    if (listIsNext.current) setTranslating(true);
    listIsNext.current = false;
  }

  function translate(): void {
    listIsNext.current = true;
    onClose();
    // iOS shows no sheet while another is still closing.
    if (Platform.OS !== 'ios') openList();
  }

  function pick(value: string): void {
    if (value === OFF) change({ visible: false });
    else choose(value);
    onClose();
  }

  return (
    <>
      <Sheet scroll visible={visible} title={text.title} onClose={onClose} onClosed={openList}>
        <View style={styles.body}>
          {available ? (
            <>
              <ChoiceGroup
                hideLabel
                label={text.language}
                options={languageOptions(subtitles)}
                value={choices.visible ? lang : OFF}
                onChange={pick}
              />
              {targets && (
                <Button kind="secondary" icon="language" label={text.translate} onPress={translate} />
              )}
              {lang !== sourceLang && (
                <SwitchRow label={text.both} value={choices.both} onChange={(both) => change({ both })} />
              )}
              <ChoiceGroup
                chips
                label={text.size}
                options={sizes}
                value={choices.size}
                onChange={(size) => change({ size })}
              />
            </>
          ) : (
            <Text color="muted">{text.noneHint}</Text>
          )}
        </View>
      </Sheet>
      {targets && (
        <PickerSheet
          visible={translating}
          title={text.translateInto}
          searchLabel={text.searchLanguages}
          query={targets}
          options={translating ? targets.items?.map((target) => targetOption(target, tracks)) : []}
          value={lang}
          onChange={choose}
          onClose={() => setTranslating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md, padding: space.md, paddingTop: space.xs } });
