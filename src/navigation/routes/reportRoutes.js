import { IncidentDetailScreen } from '../../screens/incidents/IncidentDetailScreen';
import { IncidentFindingsScreen } from '../../screens/incidents/IncidentFindingsScreen';
import { IncidentFormScreen } from '../../screens/incidents/IncidentFormScreen';
import { IncidentListScreen } from '../../screens/incidents/IncidentListScreen';
import { ObservationDetailScreen } from '../../screens/observations/ObservationDetailScreen';
import { ObservationFormScreen } from '../../screens/observations/ObservationFormScreen';
import { ObservationListScreen } from '../../screens/observations/ObservationListScreen';

export const reportRoutes = {
  ObservationList: ObservationListScreen,
  ObservationDetail: ObservationDetailScreen,
  ObservationForm: ObservationFormScreen,
  IncidentList: IncidentListScreen,
  IncidentDetail: IncidentDetailScreen,
  IncidentForm: IncidentFormScreen,
  IncidentFindings: IncidentFindingsScreen,
};
