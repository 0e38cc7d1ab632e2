import { createApi } from './create-api.js';
import { createProductionDependencies } from './production-dependencies.js';

const dependencies = createProductionDependencies();
const app = await createApi(dependencies);
app.enableShutdownHooks();
await app.listen(dependencies.config.PORT, dependencies.config.HOST);
dependencies.logger.info({ url: await app.getUrl() }, 'API started');
