import { createMouthBadge } from '../motifs/samples';

export default createMouthBadge('open');
