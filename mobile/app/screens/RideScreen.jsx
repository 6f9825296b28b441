import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isUnderWay } from '../../../core/guidance/session.js';
import { summarise } from '../../../core/guidance/summary.js';
import { TextLimit } from '../components/AppText';
import { ManeuverCard } from '../components/ride/ManeuverCard';
import { PreviewControls } from '../components/ride/PreviewControls';
import { RideMap } from '../components/ride/RideMap';
import { RideNotice } from '../components/ride/RideNotice';
import { RidePanel, SummaryPanel } from '../components/ride/RidePanel';
import { useRideQuestions } from '../components/ride/useRideQuestions';
import { sizes, spacing } from '../constants/theme';
import { useGuidance } from '../context/GuidanceContext';
import { useIsWide } from '../hooks/useIsWide';

// The type here is large already, and any larger would leave no map on a small phone.
const MAX_TEXT_GROWTH = 1.25;

function Ride({ ride, feed, isPreview, navigation }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [heights, setHeights] = useState({});
  const session = useSyncExternalStore(ride.subscribe, ride.current);
  const summary = summarise(session);
  const isOver = !isUnderWay(session);
  const questions = useRideQuestions(ride, isOver);
  const end = isPreview ? () => ride.send({ type: 'end' }) : questions.end;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  usePreventRemove(!isOver, end);
  const isDismissed = isPreview && session.state === 'ended';
  useEffect(() => {
    if (isDismissed) navigation.goBack();
  }, [isDismissed, navigation]);

  const measure = (side) => (event) => {
    const { height } = event.nativeEvent.layout;
    setHeights((known) => ({ ...known, [side]: height }));
  };
  const column = [styles.column, isWide && styles.wide];

  return (
    <View testID={`ride-${session.state}`} style={styles.screen}>
      <RideMap session={session} cover={isWide ? { left: sizes.panel } : heights} />
      <View
        onLayout={measure('top')}
        style={[column, styles.top, { paddingTop: insets.top + spacing.md }]}
      >
        <ManeuverCard session={session} summary={summary} />
        {!isOver && (
          <RideNotice
            session={session}
            summary={summary}
            isForegroundOnly={!isPreview && !feed.inBackground}
          />
        )}
        {!isOver && isPreview && <PreviewControls feed={feed} />}
      </View>
      <View
        onLayout={measure('bottom')}
        style={[column, styles.bottom, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {isOver ? (
          <SummaryPanel
            session={session}
            summary={summary}
            isPreview={isPreview}
            onDone={navigation.goBack}
          />
        ) : (
          <RidePanel
            session={session}
            summary={summary}
            onSkip={() => questions.skip(summary.skipChoices)}
            onEnd={end}
          />
        )}
      </View>
    </View>
  );
}

export function RideScreen({ navigation }) {
  const { active, leave } = useGuidance();
  useEffect(() => () => leave(active), [leave, active]);
  return (
    active && (
      <TextLimit value={MAX_TEXT_GROWTH}>
        <Ride {...active} navigation={navigation} />
      </TextLimit>
    )
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    position: 'absolute',
    width: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  wide: { width: sizes.panel },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
