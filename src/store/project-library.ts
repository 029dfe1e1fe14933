import type { Font, ProjectId } from '@/core/font/types';
import { completeTask, type Task } from '@/core/runtime/task';
import { createSerialQueue } from '@/services/serial-queue';
import type { SqlDatabase } from '@/services/sql-database';
import type { Clock } from '@/services/system';

import { createAutosave } from './autosave';
import { createListeners } from './listeners';
import {
  buildPreviewUpdate,
  buildProjectDeletes,
  buildRowWrites,
  buildSummaryInsert,
  buildSummaryUpdate,
  prepareSchema,
  readProjectRows,
  readSummaries,
} from './project-database';
import { buildProjectPreview } from './project-preview';
import { createProjectRows, loadProjectRows, type ProjectRows } from './project-rows';
import { createProjectSession } from './project-session';
import type { LibraryState, ProjectLibrary, ProjectSession, ProjectSummary } from './types';

/** Closed projects that stay in memory, so that switching styles is instant and keeps Undo. */
const MAX_IDLE_PROJECT_COUNT = 3;

export class ProjectNotFoundError extends Error {
  constructor(projectId: ProjectId) {
    super(`projectId must name a stored project, received ${projectId}`);
    this.name = 'ProjectNotFoundError';
  }
}

export interface LibraryOptions {
  readonly database: SqlDatabase;
  readonly clock: Clock;
  readonly runTask: <Result>(task: Task<Result>) => Promise<Result>;
}

interface LoadedProject {
  readonly session: ProjectSession;
  readonly rows: ProjectRows;
  savedFont: Font;
  referenceCount: number;
}

function summarizeFont(font: Font): Omit<ProjectSummary, 'preview'> {
  const { id, familyId, familyName, styleName, weightClass, italicAngle, updatedAt } = font;
  return { id, familyId, familyName, styleName, weightClass, italicAngle, updatedAt };
}

function hasUnsavedEdits(project: LoadedProject): boolean {
  return project.session.getFont() !== project.savedFont;
}

export function createProjectLibrary({ database, clock, runTask }: LibraryOptions): ProjectLibrary {
  let state: LibraryState = { status: 'loading', summaries: [] };
  const listeners = createListeners();
  /** Least recently used first. */
  const loadedProjects = new Map<ProjectId, LoadedProject>();
  const enqueueWrite = createSerialQueue();
  const enqueueLoad = createSerialQueue();
  const enqueuePreview = createSerialQueue();
  const autosave = createAutosave({
    prepare: stageEdits,
    save: () => enqueueWrite(() => saveProjects(listUnsavedProjects())),
    onStatusChange: listeners.notify,
  });

  function setState(changes: Partial<LibraryState>): void {
    state = { ...state, ...changes };
    listeners.notify();
  }

  function updateSummary(projectId: ProjectId, changes: Partial<ProjectSummary>): void {
    const summaries = state.summaries.map((summary) =>
      summary.id === projectId ? { ...summary, ...changes } : summary,
    );
    setState({ summaries });
  }

  async function ensureLoaded(): Promise<void> {
    if (state.status === 'ready') return;
    try {
      await prepareSchema(database);
      setState({ status: 'ready', summaries: await readSummaries(database) });
    } catch (error) {
      setState({ status: 'failed' });
      throw error;
    }
  }

  function hasProject(projectId: ProjectId): boolean {
    return state.summaries.some(({ id }) => id === projectId);
  }

  function markRecentlyUsed(projectId: ProjectId, project: LoadedProject): void {
    loadedProjects.delete(projectId);
    loadedProjects.set(projectId, project);
  }

  function listUnsavedProjects(): LoadedProject[] {
    return [...loadedProjects.values()].filter(hasUnsavedEdits);
  }

  async function stageEdits(): Promise<void> {
    for (const { rows, session } of listUnsavedProjects()) {
      await runTask(rows.stageFont(session.getFont()));
    }
  }

  async function saveProjects(projects: readonly LoadedProject[]): Promise<void> {
    const saves = projects.map((project) => {
      const font = project.session.getFont();
      completeTask(project.rows.stageFont(font));
      return { project, font, changes: project.rows.takeChanges() };
    });
    if (saves.length === 0) return;
    try {
      await database.executeTransaction(
        saves.flatMap(({ font, changes }) => [
          buildSummaryUpdate(summarizeFont(font)),
          ...buildRowWrites(font.id, changes),
        ]),
      );
    } catch (error) {
      for (const { project, changes } of saves) project.rows.restoreChanges(changes);
      throw error;
    }
    for (const { project, font } of saves) project.savedFont = font;
  }

  /** Outlines are a cache, so a failure to save them is not reported. */
  async function saveOutlines(projectId: ProjectId, project: LoadedProject): Promise<void> {
    await runTask(project.rows.stageOutlines());
    await enqueueWrite(async () => {
      const isStored = loadedProjects.get(projectId) === project;
      if (!isStored || !project.rows.hasChanges() || hasUnsavedEdits(project)) return;
      await saveProjects([project]).catch(() => undefined);
    });
  }

  function createLoadedProject(font: Font, rows: ProjectRows): LoadedProject {
    const session = createProjectSession(font, clock);
    const project = { session, rows, savedFont: font, referenceCount: 0 };
    session.subscribe(() => {
      if (!hasProject(font.id)) return;
      // A task or a message's Undo button can outlive its screen and edit an unloaded project.
      if (!loadedProjects.has(font.id)) loadedProjects.set(font.id, project);
      updateSummary(font.id, summarizeFont(session.getFont()));
      autosave.scheduleSave();
    });
    return project;
  }

  async function loadProject(projectId: ProjectId): Promise<LoadedProject> {
    await ensureLoaded();
    const storedRows = await readProjectRows(database, projectId);
    const { font, rows } = await runTask(loadProjectRows(storedRows));
    if (!hasProject(projectId)) throw new ProjectNotFoundError(projectId);
    return createLoadedProject(font, rows);
  }

  function openProject(projectId: ProjectId): Promise<ProjectSession> {
    return enqueueLoad(async () => {
      const project = loadedProjects.get(projectId) ?? (await loadProject(projectId));
      project.referenceCount += 1;
      markRecentlyUsed(projectId, project);
      return project.session;
    });
  }

  function closeProject(projectId: ProjectId): void {
    const project = loadedProjects.get(projectId);
    if (!project) return;
    project.referenceCount -= 1;
    markRecentlyUsed(projectId, project);
    if (project.referenceCount === 0) void saveOutlines(projectId, project);
    unloadIdleProjects();
  }

  function unloadIdleProjects(): void {
    const idleProjects = [...loadedProjects.values()].filter(
      (project) => project.referenceCount === 0 && !hasUnsavedEdits(project),
    );
    for (const { savedFont } of idleProjects.slice(0, -MAX_IDLE_PROJECT_COUNT)) {
      loadedProjects.delete(savedFont.id);
    }
  }

  async function readFont(projectId: ProjectId): Promise<Font> {
    const session = await openProject(projectId);
    closeProject(projectId);
    return session.getFont();
  }

  async function refreshPreview(projectId: ProjectId): Promise<void> {
    const preview = await runTask(buildProjectPreview(await readFont(projectId)));
    updateSummary(projectId, { preview });
    await database.executeTransaction([buildPreviewUpdate(projectId, preview)]);
  }

  return {
    getState: () => state,
    getSaveStatus: autosave.getStatus,
    subscribe: listeners.subscribe,
    load: () => enqueueLoad(ensureLoaded).catch(() => undefined),
    openProject,
    closeProject,
    readFont,
    flush: autosave.flush,

    async addProjects(fonts) {
      await enqueueLoad(ensureLoaded);
      const projects = fonts.map((font) => createLoadedProject(font, createProjectRows()));
      for (const { rows, savedFont } of projects) await runTask(rows.stageFont(savedFont));
      await database.executeTransaction(
        projects.flatMap(({ rows, savedFont }) => [
          buildSummaryInsert(summarizeFont(savedFont)),
          ...buildRowWrites(savedFont.id, rows.takeChanges()),
        ]),
      );
      for (const project of projects) loadedProjects.set(project.savedFont.id, project);
      unloadIdleProjects();
      const summaries = fonts.map((font) => ({ ...summarizeFont(font), preview: null }));
      setState({ summaries: [...state.summaries, ...summaries] });
    },

    async deleteProject(projectId) {
      await enqueueWrite(async () => {
        await database.executeTransaction(buildProjectDeletes(projectId));
        loadedProjects.delete(projectId);
        setState({ summaries: state.summaries.filter(({ id }) => id !== projectId) });
      });
      await autosave.flush();
    },

    async editProjects(projectIds, edit) {
      const results = await Promise.allSettled(projectIds.map(openProject));
      const sessions = results.flatMap((result) => ('value' in result ? [result.value] : []));
      try {
        for (const result of results) if (result.status === 'rejected') throw result.reason;
        for (const session of sessions) session.applyEdit(edit);
      } finally {
        for (const session of sessions) closeProject(session.getFont().id);
      }
    },

    refreshPreviews: () =>
      enqueuePreview(async () => {
        for (const { id, updatedAt, preview } of state.summaries) {
          // A preview is a cache: after a failure, the card keeps the one it has.
          if (preview?.updatedAt !== updatedAt) await refreshPreview(id).catch(() => undefined);
        }
      }),
  };
}
