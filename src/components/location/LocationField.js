import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { Button, Field, IconButton, ListGroup, ListRow, TextLink } from '../common';
import { formatCoordinates } from '../../utils/formatCoordinates';

const NO_COORDINATES = { lat: null, lng: null };

/** Optional coordinates from the phone's position. `value` is `{ lat, lng }`, both null if empty. */
export function LocationField({ label = 'Location', value, onChange }) {
  const { location, openSettings } = useServices();
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function addLocation() {
    const coordinates = await location.getCoordinates();
    setIsUnavailable(coordinates === null);
    if (coordinates) onChange(coordinates);
  }

  return (
    <Field
      label={label}
      hint={isUnavailable ? 'Location isn’t available. You can save without it.' : undefined}
    >
      {Number.isFinite(value.lat) && Number.isFinite(value.lng) ? (
        <ListGroup>
          <ListRow
            icon="navigate"
            tone="info"
            title={formatCoordinates(value)}
            right={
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
          onPress={addLocation}
        />
      )}
      {isUnavailable && (
        <TextLink title="Check location access in Settings" onPress={openSettings} />
      )}
    </Field>
  );
}
