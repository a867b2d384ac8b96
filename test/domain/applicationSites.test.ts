import { getSiteRotation, setCurrentSite } from '@domain/applicationSites';
import { createEvent } from '@domain/events';
import { APPLICATION_SITES, type ApplicationSite, type PatchEvent } from '@domain/schemas';

function createDoneEvent(
  id: string,
  type: PatchEvent['type'],
  applicationSite: ApplicationSite | null,
): PatchEvent {
  const event = createEvent({ id, cycleId: 'cycle', type, dueAt: '2027-02-01T09:00' });
  return { ...event, doneAt: '2027-02-01T09:00:00Z', applicationSite };
}

function createPatches(...sites: (ApplicationSite | null)[]): PatchEvent[] {
  return sites.map((site, index) => createDoneEvent(`patch-${index}`, 'change', site));
}

describe('getSiteRotation', () => {
  test('has no current or previous site before the first patch', () => {
    expect(getSiteRotation([], [])).toMatchObject({ currentSite: null, previousSite: null });
  });

  test('names the sites of the last two patches', () => {
    expect(getSiteRotation(createPatches('leftBack', 'leftArm', 'rightArm'), [])).toMatchObject({
      previousSite: 'leftArm',
      currentSite: 'rightArm',
    });
  });

  test('looks past a patch without a site for the previous site', () => {
    expect(getSiteRotation(createPatches('leftArm', null, null), []).previousSite).toBe('leftArm');
  });

  test('suggests an unused site before a used one', () => {
    const patches = createPatches('leftAbdomen', 'rightAbdomen', null);
    expect(getSiteRotation(patches, []).suggestedSite).toBe('leftButtock');
  });

  test('suggests the least recently used site once all are used', () => {
    const patches = createPatches(...APPLICATION_SITES, 'leftAbdomen', null);
    expect(getSiteRotation(patches, []).suggestedSite).toBe('rightAbdomen');
  });

  test('keeps its suggestion when the current site is chosen', () => {
    expect(getSiteRotation(createPatches('leftAbdomen'), []).suggestedSite).toBe('leftAbdomen');
  });

  test('does not suggest a disabled site', () => {
    expect(getSiteRotation([], ['leftAbdomen']).suggestedSite).toBe('rightAbdomen');
  });

  test('suggests nothing when every site is disabled', () => {
    expect(getSiteRotation([], [...APPLICATION_SITES]).suggestedSite).toBeNull();
  });
});

describe('setCurrentSite', () => {
  test('changes the latest patch only', () => {
    const events = [...createPatches('leftArm', null), createDoneEvent('off', 'detach', null)];
    const sites = setCurrentSite(events, 'rightBack').map((event) => event.applicationSite);
    expect(sites).toEqual(['leftArm', 'rightBack', null]);
  });

  test('changes nothing before the first patch', () => {
    expect(setCurrentSite([], 'rightBack')).toEqual([]);
  });
});
