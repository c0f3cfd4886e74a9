import { createLogger } from "./common/createLogger";
import { createServices, type ServiceDependencies, type Services } from "./createServices";

/**
 * Returns the function through which the screens and the background task share the process's one
 * set of services. After a failed start, its next call starts them again.
 */
export function createServiceLoader(dependencies: ServiceDependencies): () => Promise<Services> {
  const { backgroundScheduler, logSink } = dependencies;
  const logger = createLogger(logSink, "background");
  let servicesPromise: Promise<Services> | undefined;

  function updateSchedule({ email }: { email: string | null }): void {
    backgroundScheduler
      .setEnabled(email !== null)
      .catch((error) => logger.warn("Scheduling the sync task failed", error));
  }

  async function startServices(): Promise<Services> {
    const services = await createServices(dependencies);
    updateSchedule(services.account.store.getState());
    services.account.store.subscribe(updateSchedule);
    return services;
  }

  function loadServices(): Promise<Services> {
    servicesPromise ??= startServices().catch((error: unknown) => {
      servicesPromise = undefined;
      throw error;
    });
    return servicesPromise;
  }

  backgroundScheduler.defineTask(async () => (await loadServices()).sync.runBackgroundSync());
  return loadServices;
}
