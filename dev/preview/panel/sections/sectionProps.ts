import type { FakeServices } from '../../../fakes/createFakeServices';

export interface SectionProps {
  services: FakeServices;
}
