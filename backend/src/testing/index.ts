export { createTestDatabase, startServer, TEST_SETUP_CODE, type TestServer } from './server';
export { createCompany, startCompany, type Company } from './company';
export { formWith, testPhoto, type Client, type Reply } from './client';
export { openLiveStream } from './live';
export { tour, type Perform } from './tour';
export { runCommand, setUpOrganisation, spawnServer, type ServerProcess } from './process';
export { pdfPages, pdfText } from './pdf';
export { completeOrder } from './completed-order';
