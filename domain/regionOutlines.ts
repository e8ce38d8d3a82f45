import type { Point } from './geo';

type Polyline = [lat: number, lng: number][];

// Coarse outing regions, not political borders. Shared edges run from west to east.
// prettier-ignore
const EDGES = {
  northHaifa: [[32.88, 35.07], [32.85, 35.11], [32.78, 35.165], [32.71, 35.135], [32.7, 35.09], [32.62, 35.04], [32.54, 35.06], [32.57, 35.17], [32.5, 35.2], [32.375, 35.2]],
  haifaCenter: [[32.42, 34.87], [32.42, 34.95], [32.375, 35.02], [32.375, 35.2]],
  northCenter: [[32.375, 35.2], [32.25, 35.57]],
  centerSouth: [[31.86, 34.66], [31.78, 34.7], [31.81, 34.745], [31.765, 34.79], [31.79, 34.83], [31.78, 34.87]],
  centerJerusalem: [[31.78, 34.87], [31.84, 34.93], [31.86, 35.05], [32, 35.2], [32, 35.53]],
  southJerusalem: [[31.78, 34.87], [31.69, 34.86], [31.59, 34.93], [31.55, 35.48]],
  southEilat: [[30.25, 34.6], [30.25, 35.15]],
  northOuter: [[33.09, 35.1], [33.1, 35.3], [33.06, 35.37], [33.1, 35.5], [33.29, 35.56], [33.25, 35.63], [33.33, 35.78], [32.94, 35.89], [32.74, 35.78], [32.64, 35.57]],
  haifaCoast: [[32.6, 34.91], [32.83, 34.95], [32.82, 35.03]],
  centerCoast: [[32.1, 34.77]],
  southEast: [[31.25, 35.4], [31.1, 35.45], [30.6, 35.2]],
  southWest: [[30.87, 34.39], [31.22, 34.27], [31.3, 34.37], [31.39, 34.38], [31.54, 34.56], [31.6, 34.49]],
  eilatOuter: [[30.06, 35.15], [29.55, 34.98], [29.49, 34.9], [29.75, 34.85]],
} satisfies Record<string, Polyline>;

const reverseEdge = (edge: Polyline): Polyline => [...edge].reverse();
const joinEdges = (...edges: Polyline[]): Point[] =>
  edges.flat().map(([lat, lng]) => ({ lat, lng }));

export const REGION_OUTLINES = {
  north: joinEdges(EDGES.northHaifa, EDGES.northCenter, reverseEdge(EDGES.northOuter)),
  haifa: joinEdges(EDGES.haifaCoast, EDGES.northHaifa, reverseEdge(EDGES.haifaCenter)),
  center: joinEdges(
    EDGES.haifaCenter,
    EDGES.northCenter,
    reverseEdge(EDGES.centerJerusalem),
    reverseEdge(EDGES.centerSouth),
    EDGES.centerCoast,
  ),
  jerusalem: joinEdges(EDGES.centerJerusalem, reverseEdge(EDGES.southJerusalem)),
  south: joinEdges(
    EDGES.centerSouth,
    EDGES.southJerusalem,
    EDGES.southEast,
    reverseEdge(EDGES.southEilat),
    EDGES.southWest,
  ),
  eilat: joinEdges(EDGES.southEilat, EDGES.eilatOuter),
};
