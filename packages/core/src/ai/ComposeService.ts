import type { ImageAnalyzer } from "@joinery/platform/imageAnalyzer";
import type { ImageEncoder, StorableImage } from "@joinery/platform/imageEncoder";
import type { Localization } from "@joinery/platform/localization";
import type { PhotoPicker } from "@joinery/platform/photoPicker";
import type { TextGenerator } from "@joinery/platform/textGenerator";
import { PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import { findDefaultLanguage, LANGUAGE_NAMES } from "@joinery/shared/providers/languages";
import { MAX_ANALYZED_IMAGE_BYTES, MAX_PROMPT_LENGTH } from "@joinery/shared/providers/limits";
import { UserError } from "../common/UserError";
import type { ItemService, UndoAction } from "../items/ItemService";
import { splitByLines } from "../items/splitText";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { runResumableStep } from "../projects/UnlockRequiredError";
import type { ProviderCallRunner } from "../providers/ProviderCallRunner";
import { assertTextLength } from "../providers/ProviderError";
import { escapePlaceholders } from "../templates/placeholders";
import type { AiAssignments } from "./AiAssignments";
import { buildComposeMessages } from "./buildComposeMessages";
import type { ComposeDrafts } from "./ComposeDrafts";

/** Enough detail for every provider's vision model. */
const MAX_PHOTO_DIMENSION = 1_568;
/** At four bytes a pixel, even a PNG that does not compress fits the upload limit. */
const FALLBACK_PHOTO_DIMENSION = 1_024;

export interface ComposeDependencies {
  items: ItemService;
  projectCatalog: ProjectCatalog;
  localization: Localization;
  aiAssignments: AiAssignments;
  composeDrafts: ComposeDrafts;
  providerCalls: ProviderCallRunner;
  textGenerator: TextGenerator;
  imageAnalyzer: ImageAnalyzer;
  imageEncoder: Pick<ImageEncoder, "encodeImage">;
  photoPicker: PhotoPicker;
}

/** Turns a project's draft into a result, and the result into items. */
export class ComposeService {
  constructor(private readonly dependencies: ComposeDependencies) {}

  /** Re-encodes the chosen photo, so that no provider receives its location or other metadata. */
  async attachPhoto(projectId: string): Promise<void> {
    const { photoPicker, composeDrafts, projectCatalog } = this.dependencies;
    const [uri] = await photoPicker.pickPhotos(1);
    if (!uri) return;
    const photo = await this.encodePhoto(uri).catch(() => {
      throw new UserError("This photo can't be opened. Choose another one.");
    });
    await runResumableStep(async () => {
      projectCatalog.getProject(projectId);
      composeDrafts.setPhoto(projectId, photo);
    });
  }

  /** Stores the answer in the draft; a failure changes nothing. Returns an undo if it replaced one. */
  async generateResult(projectId: string, signal?: AbortSignal): Promise<UndoAction | null> {
    const { composeDrafts, projectCatalog } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    const answer = await this.requestAnswer(projectId, signal);
    const { result } = composeDrafts.getDraft(projectId);
    composeDrafts.updateDraft(projectId, { result: answer.trim() });
    return result ? async () => composeDrafts.updateDraft(projectId, { result }) : null;
  }

  /** Adds one item for each non-blank line and removes the draft. The undo restores both. */
  async insertResult(projectId: string): ReturnType<ItemService["addItems"]> {
    const { composeDrafts, items } = this.dependencies;
    const lines = splitByLines(composeDrafts.getDraft(projectId).result ?? "");
    const { itemIds, undo } = await items.addItems(projectId, lines.map(escapePlaceholders));
    const restoreDraft = composeDrafts.removeDraft(projectId);
    return { itemIds, undo: () => undo().then(restoreDraft) };
  }

  private async encodePhoto(uri: string): Promise<StorableImage> {
    const { imageEncoder } = this.dependencies;
    const photo = await imageEncoder.encodeImage(uri, MAX_PHOTO_DIMENSION);
    if (photo.bytes.length <= MAX_ANALYZED_IMAGE_BYTES) return photo;
    return imageEncoder.encodeImage(uri, FALLBACK_PHOTO_DIMENSION);
  }

  private requestAnswer(projectId: string, signal?: AbortSignal): Promise<string> {
    const { composeDrafts, aiAssignments, localization } = this.dependencies;
    const { providerCalls, textGenerator, imageAnalyzer } = this.dependencies;
    const { prompt, photoMode } = composeDrafts.getDraft(projectId);
    const photo = composeDrafts.getPhoto(projectId);
    const languageName = LANGUAGE_NAMES[findDefaultLanguage(localization.getLocale())];
    const request = {
      ...aiAssignments.getAssignment(photo ? "image" : "generate"),
      ...buildComposeMessages(prompt, photo ? photoMode : null, languageName),
    };
    assertTextLength(prompt, MAX_PROMPT_LENGTH, PROVIDER_NAMES[request.provider]);
    const mediaType = photo?.extension === "png" ? "image/png" : "image/jpeg";
    const image = photo && ({ bytes: photo.bytes, mediaType } as const);
    return providerCalls.runProviderCall(
      request.provider,
      (call) =>
        image
          ? imageAnalyzer.analyzeImage({ ...request, ...call, image })
          : textGenerator.generateText({ ...request, ...call }),
      signal,
    );
  }
}
