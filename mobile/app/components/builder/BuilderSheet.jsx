import { useState } from 'react';
import { statusOf } from '../../../../core/route.js';
import { MapSheet, SHEET } from '../MapSheet';
import { BuilderActions } from './BuilderActions';
import { BuilderHeader } from './BuilderHeader';
import { RouteEditor } from './RouteEditor';

/** Notices after which the ride may not be the one that was asked for. */
const isGrave = ({ code }) => /^(closed|retired)|off_road$/.test(code);
const needsReading = ({ build }) => Boolean(build?.notices.some(isGrave));

/** The sheet's level. A finished build makes room for its line, and a shown row for itself. */
function useLevelFor(route, shownId) {
  const isClear = statusOf(route) === 'built' && !needsReading(route);
  // A named route was opened to be edited, and any other that is built, to be looked at.
  const [level, setLevel] = useState(isClear && !shownId && !route.name ? SHEET.low : SHEET.half);
  const [seen, setSeen] = useState({ build: route.build, shownId });
  if (seen.build !== route.build || seen.shownId !== shownId) {
    setSeen({ build: route.build, shownId });
    if (seen.build !== route.build) setLevel(isClear ? SHEET.low : SHEET.half);
    else if (shownId) setLevel(Math.max(level, SHEET.half));
  }
  return [level, setLevel];
}

/** The route's header and editor, over the bar that builds it. `building` is from useBuild. */
export function BuilderSheet({ route, building, areaHeight, onCover, onFill, ...list }) {
  const [barHeight, setBarHeight] = useState(0);
  const shownId = list.blamedId ?? list.shownId;
  const [level, setLevel] = useLevelFor(route, shownId);

  return (
    <>
      <MapSheet
        areaHeight={areaHeight}
        footerHeight={barHeight}
        level={level}
        onLevel={setLevel}
        onCover={onCover}
        header={<BuilderHeader route={route} onRebuild={building.build} />}
      >
        {(hiddenHeight) => (
          // A grave notice starts the list again from its top, where the notice is.
          <RouteEditor
            key={needsReading(route) ? route.build.planKey : 'plain'}
            {...list}
            route={route}
            shownId={shownId}
            onFill={onFill}
            style={{ marginBottom: hiddenHeight }}
          />
        )}
      </MapSheet>
      <BuilderActions
        route={route}
        {...building}
        onFill={onFill}
        onLayout={({ nativeEvent: { layout } }) => layout.height && setBarHeight(layout.height)}
      />
    </>
  );
}
