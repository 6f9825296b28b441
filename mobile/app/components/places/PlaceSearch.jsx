import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { MAX_PLACE_QUERY_LENGTH } from '../../../../core/limits.js';
import { palette, radii, shadows, sizes, spacing, typography } from '../../constants/theme';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

export const SEARCH_BAR_HEIGHT = 48;

/**
 * The pill search bar and its suggestions, which `ref.close()` puts away. `getNear` gives the point
 * to rank places by. The bar names a `found` place until the rider clears it.
 */
export function PlaceSearch({ ref, found, getNear, onChoose, onClear, style }) {
  const { t } = useTranslation();
  const input = useRef(null);
  const [text, setText] = useState('');
  const [isOpen, setIsOpen] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = usePlaceSearch(isOpen ? text : '', getNear);

  useImperativeHandle(ref, () => ({
    close() {
      setIsOpen(false);
      setIsSubmitted(false);
      input.current?.blur();
    },
  }));

  function type(typed) {
    setText(typed);
    setIsOpen(true);
    setIsSubmitted(false);
  }

  function clear() {
    type('');
    onClear?.();
  }

  function choose(place) {
    type('');
    Keyboard.dismiss();
    onChoose(place);
  }

  function submit() {
    setIsSubmitted(true);
    if (result?.error) result.retry();
  }

  // Enter takes the best match for the whole text, which may still be on its way.
  const submitted = isSubmitted && result?.isCurrent ? result.places[0] : undefined;
  const chooseSubmitted = useEffectEvent(choose);
  useEffect(() => {
    if (submitted) chooseSubmitted(submitted);
  }, [submitted]);

  return (
    <View style={[styles.search, style]}>
      <View style={styles.pill}>
        {result && !result.isCurrent ? (
          <ActivityIndicator aria-label={t('places.searching')} color={palette.orange} />
        ) : (
          <Icon name="search" />
        )}
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={t('places.search')}
          placeholder={found?.label ?? t('places.placeholder')}
          placeholderTextColor={found ? palette.text : palette.muted}
          selectionColor={palette.orange}
          maxLength={MAX_PLACE_QUERY_LENGTH}
          maxFontSizeMultiplier={1.5}
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={type}
          onFocus={() => setIsOpen(true)}
          onSubmitEditing={submit}
          style={styles.input}
        />
        {text || found ? (
          <RoundButton
            kind="bare"
            icon="close-circle"
            color={palette.grey}
            label={t('places.clear')}
            onPress={clear}
          />
        ) : null}
      </View>
      {result && <PlaceResults {...result} onChoose={choose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, pointerEvents: 'box-none' },
  pill: {
    height: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.orange,
    backgroundColor: palette.white,
    ...shadows.float,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    height: sizes.touch,
    padding: 0,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
