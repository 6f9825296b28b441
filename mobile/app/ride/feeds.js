// What drives a ride: the phone's receiver, or a simulated rider. Each has a `stop()`, which may be called twice.
import { createRider } from '../../../core/guidance/simulator.js';
import { startClock } from './clock';
import { startFixes } from './locationFeed';

const PREVIEW_NOISE_M = 2;

export async function feedFromReceiver(ride) {
  const fixes = await startFixes((fix) => ride.send({ type: 'fix', fix }));
  const stopClock = startClock(() => ride.send({ type: 'tick' }), fixes);
  let isStopped = false;
  return {
    inBackground: fixes.inBackground,
    stop() {
      if (isStopped) return;
      isStopped = true;
      stopClock();
      fixes.stop();
    },
  };
}

export function feedFromSimulator(ride) {
  let { course } = ride.current();
  const rider = createRider(course.line, { noiseM: PREVIEW_NOISE_M, drift: 0.9 });
  let pace = 1;

  const timer = setInterval(() => {
    for (let second = 0; second < pace; second++) {
      if (ride.current().course !== course) {
        ({ course } = ride.current());
        rider.follow(course.line);
      }
      ride.send({ type: 'fix', fix: rider.ride() });
      // A wrong turn is played in real time, so that it can be watched.
      if (ride.current().state !== 'guiding') break;
    }
  }, 1000);

  return {
    stop: () => clearInterval(timer),
    pace: () => pace,
    setPace: (times) => (pace = times),
    takeWrongTurn: () => rider.takeWrongTurn(),
  };
}
