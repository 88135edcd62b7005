import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { DatabaseModule } from '../../database/database.module.js';
import { EncryptionModule } from '../../encryption/encryption.module.js';
import { exitOnStartupError } from '../../errors/exit-on-startup-error.js';
import { RateLimitModule } from '../../rate-limit/rate-limit.module.js';
import { ReplyReportService } from './reply-report.service.js';

const MAX_LISTED_REPORT_COUNT = 200;

@Module({
  imports: [DatabaseModule, EncryptionModule, RateLimitModule],
  providers: [ReplyReportService],
})
class ListReportsModule {}

// Prints the newest reported replies as JSON lines. They are encrypted, so SQL cannot show them.
try {
  const app = await NestFactory.createApplicationContext(ListReportsModule, {
    logger: false,
    abortOnError: false,
  });
  for (const report of await app
    .get(ReplyReportService)
    .listLatestReports(MAX_LISTED_REPORT_COUNT)) {
    console.log(JSON.stringify(report));
  }
  await app.close();
} catch (error) {
  exitOnStartupError(error);
}
