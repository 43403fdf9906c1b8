import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeSiteScore, getRiskBand, getScoreWindowStart, getSiteScoreBand } from '../risk.js';

const buildInputs = (values) => ({
  openHazardCount: 0,
  openHazardScoreSum: 0,
  incidentCount: 0,
  atRiskObservationCount: 0,
  safeObservationCount: 0,
  ...values,
});

test('bands a hazard score at 5, 10 and 17', () => {
  const bands = [4, 5, 9, 10, 16, 17].map(getRiskBand);

  assert.deepEqual(bands, ['low', 'medium', 'medium', 'high', 'high', 'critical']);
});

test('bands a site score at 25, 50 and 75', () => {
  const bands = [24, 25, 49, 50, 74, 75].map(getSiteScoreBand);

  assert.deepEqual(bands, ['low', 'medium', 'medium', 'high', 'high', 'critical']);
});

test('scores a site with no data as 0', () => {
  assert.equal(computeSiteScore(buildInputs()), 0);
});

test('combines the average hazard score with the other terms before rounding', () => {
  const inputs = buildInputs({
    openHazardCount: 3,
    openHazardScoreSum: 28,
    incidentCount: 2,
    atRiskObservationCount: 4,
    safeObservationCount: 3,
  });

  assert.equal(computeSiteScore(inputs), 45);
});

test('caps the site score at 100', () => {
  assert.equal(computeSiteScore(buildInputs({ incidentCount: 11 })), 100);
});

test('floors the site score at 0', () => {
  assert.equal(computeSiteScore(buildInputs({ safeObservationCount: 5 })), 0);
});

test('counts today and the 29 days before', () => {
  assert.equal(getScoreWindowStart('2027-03-01'), '2027-01-31');
});
