import { Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { ModelClient } from '../model/model.client.js';
import { normalizeText } from '../normalize-text.js';
import { buildGoalsMessages } from '../prompts/goals.prompt.js';
import { SafetyService } from '../safety/safety.service.js';
import { goalsOutputSchema, type GoalsRequest, type GoalsResponse } from './goals.schema.js';

function areTitlesNew(goals: { title: string }[], activeGoals: { title: string }[]): boolean {
  const titles = new Set(goals.map(({ title }) => normalizeText(title)));
  return (
    titles.size === goals.length &&
    !activeGoals.some(({ title }) => titles.has(normalizeText(title)))
  );
}

@Injectable()
export class GoalsService {
  constructor(
    private readonly modelClient: ModelClient,
    private readonly safetyService: SafetyService,
  ) {}

  async suggestGoals(request: GoalsRequest, signal: AbortSignal): Promise<GoalsResponse> {
    const { context, today } = request;
    const output = await this.modelClient.completeStructured({
      schemaName: 'goals',
      schema: goalsOutputSchema.refine(
        ({ goals }) => areTitlesNew(goals, context.goals),
        'Each title must differ from the active goals and from the other suggestions',
      ),
      messages: buildGoalsMessages(request),
      signal,
    });

    if (!output) {
      // Entries never block a request. They are classified only to choose the refusal's message.
      const entriesText = context.entries.map(({ excerpt }) => excerpt).join('\n');
      const verdict = await this.safetyService.classifyText(entriesText, signal);
      return { blocked: true, crisis: verdict.blocked && verdict.crisis };
    }

    const goals = output.goals.map(({ durationDays, ...fields }) => ({
      ...fields,
      timeBound: dayjs(today).add(durationDays, 'day').format('YYYY-MM-DD'),
    }));
    return { blocked: false, goals };
  }
}
