import fc from 'fast-check';
import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';
import {
  buildEstimate,
  estimateArbitrary,
  extremeEstimateArbitrary,
} from '../../../test/support/recoveryBuilders';
import {estimateTextWidth} from './chartLabels';
import {hasDrainCurve} from './chartSeries';
import {layoutDrainChart} from './drainChart';

/** The chart on a 320 pt screen at the largest chart text size. */
const SMALLEST_SIZE = {width: 262, height: 124, fontSize: 13};

const layoutArbitrary = fc
  .tuple(
    fc.oneof(estimateArbitrary, extremeEstimateArbitrary).filter(hasDrainCurve),
    fc.constantFrom(1, 45, 60, 2_879, 525_600),
    fc.constantFrom(null, '2027-01-09T03:12:00.000Z'),
  )
  .map(([baseEstimate, targetMinutes, startTime]) => {
    const estimate = {
      ...baseEstimate,
      verdict: {...baseEstimate.verdict, targetSeconds: targetMinutes * 60},
    };
    return layoutDrainChart({estimate, currentEstimate: estimate, startTime}, SMALLEST_SIZE);
  });

function layoutChart(groupOverrides = {}, topicOverrides = {}) {
  const estimate = buildEstimate(groupOverrides, topicOverrides);
  const currentEstimate = buildEstimate(
    {...groupOverrides, proposedConsumers: null},
    topicOverrides,
  );
  return layoutDrainChart({estimate, currentEstimate}, SMALLEST_SIZE);
}

function listLabelBoxes({labels, fontSize}) {
  return labels.map(({text, x, y, anchor}) => {
    const width = estimateTextWidth(text, fontSize);
    const left = anchor === 'end' ? x - width : x - width / 2;
    return {text, left, right: left + width, top: y - fontSize * 0.8, bottom: y + fontSize * 0.25};
  });
}

function hasOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

test('draws one curve when nothing is proposed', () => {
  expect(layoutChart().curves.map(curve => curve.id)).toEqual(['current']);
});

test('draws the current state below a proposal', () => {
  const {curves} = layoutChart({proposedConsumers: 5});

  expect(curves.map(curve => curve.id)).toEqual(['current', 'plan']);
});

test('ends a curve that drains exactly on time at the target marker', () => {
  const {curves, markers} = layoutChart();

  expect(curves[0].drainPoint.x).toBe(markers[0].x);
});

test('marks the retention deadline', () => {
  const {markers} = layoutChart({produceRate: 3_000}, {retentionHours: 6});

  expect(markers.map(marker => marker.id)).toEqual(['target', 'retention']);
});

test('labels a target beyond the time axis with an arrow', () => {
  expect(layoutChart({lag: 30_000}).labels.map(label => label.text)).toContain('Target 60 min →');
});

test('summarizes each curve and the target in text', () => {
  expect(layoutChart({consumers: 3, proposedConsumers: 5}).summary).toBe(
    'Lag over time, starting at 3,600,000 messages. As it runs now: 3 h. ' +
      'With this plan: 60 min. The target is 60 min.',
  );
});

test('has no curve when the lag is unknown', () => {
  expect(hasDrainCurve(buildEstimate({lag: null}))).toBe(false);
});

test('keeps every label inside the chart', () => {
  fc.assert(
    fc.property(layoutArbitrary, layout => {
      const clippedBoxes = listLabelBoxes(layout).filter(
        box =>
          box.left < -0.01 ||
          box.right > layout.width + 0.01 ||
          box.top < 0 ||
          box.bottom > layout.height,
      );

      expect(clippedBoxes).toEqual([]);
    }),
    {seed: 4_006, numRuns: 400},
  );
});

test('never overlaps two labels', () => {
  fc.assert(
    fc.property(layoutArbitrary, layout => {
      const boxes = listLabelBoxes(layout);

      expect(
        boxes.filter(box => boxes.some(other => other !== box && hasOverlap(box, other))),
      ).toEqual([]);
    }),
    {seed: 4_007, numRuns: 400},
  );
});

test('writes only finite, non-negative coordinates to paths', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({curves}) => {
      expect(curves.map(curve => curve.areaPath ?? curve.linePath).join('')).toMatch(
        /^[MLZ\d.,]+$/,
      );
    }),
    {seed: 4_008, numRuns: 400},
  );
});

test('a small lag whose fall may be commit timing has no curve', () => {
  const group = buildMeasuredGroup([{lag: 4_600, produceRate: 100, consumeRate: 110}]);

  expect(hasDrainCurve(estimateImportedGroup(group))).toBe(false);
});
