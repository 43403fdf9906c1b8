import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { formatCoordinates } from '../../utils/formatCoordinates';
import { Banner, Button, Field, IconButton, ListGroup, ListRow } from '../common';
import { PermissionBanner } from '../records/PermissionBanner';

const NO_COORDINATES = { lat: null, lng: null };

/** Optional coordinates from the phone's position. `value` is `{ lat, lng }`, both null if empty. */
export function LocationField({ label = 'Location', value, onChange }) {
  const { location } = useServices();
  const [failure, setFailure] = useState(null);

  const [addLocation, isLocating] = useAsyncAction(async () => {
    setFailure(null);
    try {
      const coordinates = await location.getCoordinates();
      if (coordinates) onChange(coordinates);
      else setFailure({ reason: 'denied', canAskAgain: await location.canAskAgain() });
    } catch {
      setFailure({ reason: 'unavailable' });
    }
  });

  return (
    <Field label={label}>
      {/* Below the button, a notice at the end of a form would appear off screen. */}
      {failure?.reason === 'denied' && (
        <PermissionBanner
          title="Location access is off"
          noun="a location"
          canAskAgain={failure.canAskAgain}
          onRetry={addLocation}
        />
      )}
      {failure?.reason === 'unavailable' && (
        <Banner
          tone="warning"
          title="Couldn’t find your location"
          message="Try again outdoors with location services on, or save without it."
        />
      )}
      {Number.isFinite(value.lat) && Number.isFinite(value.lng) ? (
        <ListGroup>
          <ListRow
            icon="navigate"
            tone="info"
            title="Location added"
            subtitle={formatCoordinates(value)}
            trailing={
              <IconButton
                icon="close"
                label="Remove location"
                onPress={() => onChange(NO_COORDINATES)}
              />
            }
          />
        </ListGroup>
      ) : (
        <Button
          variant="secondary"
          icon="navigate-outline"
          title="Add my location"
          isLoading={isLocating}
          onPress={addLocation}
        />
      )}
    </Field>
  );
}
