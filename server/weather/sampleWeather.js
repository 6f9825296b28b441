// Made-up weather for the made-up region: a front crosses it from the west once a day.
const DAY_S = 24 * 3600;

const wave = (turns) => (1 + Math.sin(2 * Math.PI * turns)) / 2;

function conditionFor(precipPct) {
  if (precipPct >= 60) return 'rain';
  if (precipPct >= 40) return 'cloudy';
  return precipPct >= 15 ? 'partly-cloudy' : 'clear';
}

export function sampleReading({ lat, lng, timeS }) {
  const front = wave(timeS / DAY_S - lng) ** 3;
  const precipPct = Math.round(85 * front);
  return {
    tempC: Math.round(14 + 8 * wave(lat * 2) - 5 * front),
    precipPct,
    windKph: Math.round(8 + 35 * front),
    condition: conditionFor(precipPct),
  };
}
