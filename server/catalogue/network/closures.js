import { distanceM, interpolate } from '../../../core/geometry.js';

const THROUGH_GATE_M = 5;

function beside(gate, neighbour) {
  const share = Math.min(1, THROUGH_GATE_M / distanceM(gate.coordinate, neighbour.coordinate));
  return interpolate(gate.coordinate, neighbour.coordinate, share);
}

/** `{geometry, seasonal}` for each way that starts in a cell, and each gate in it, with dates. */
export function closuresOf(parts) {
  const closures = [];
  for (const { nodes, closure } of parts) {
    if (closure && nodes[0].isInside) {
      closures.push({ geometry: nodes.map(({ coordinate }) => coordinate), seasonal: closure });
    }
    nodes.forEach((gate, i) => {
      if (!gate.isInside || !gate.barrier?.closure) return;
      const around = nodes.slice(Math.max(0, i - 1), i + 2);
      const geometry = around.map((node) => beside(gate, node));
      closures.push({ geometry, seasonal: gate.barrier.closure });
    });
  }
  return closures;
}
