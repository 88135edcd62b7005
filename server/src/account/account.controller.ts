import { Controller, Delete, Get, HttpCode, HttpStatus, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/auth.decorators.js';
import {
  dataDeletionSchema,
  deleteDataQuerySchema,
  type DataDeletion,
  type DeleteDataQuery,
} from './account.schemas.js';
import { AccountService } from './account.service.js';

@Controller('me')
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get('data')
  @ApiOkResponse({ standardSchema: dataDeletionSchema })
  getDataDeletion(@CurrentUserId() userId: string): Promise<DataDeletion> {
    return this.accountService.getDataDeletion(userId);
  }

  @Delete('data')
  @ApiOkResponse({ standardSchema: dataDeletionSchema })
  async deleteData(
    @CurrentUserId() userId: string,
    @Query({ schema: deleteDataQuerySchema }) { before }: DeleteDataQuery,
  ): Promise<DataDeletion> {
    if (before === undefined) {
      await this.accountService.deleteData(userId);
    } else {
      await this.accountService.repeatDeletion(userId, before);
    }
    return this.accountService.getDataDeletion(userId);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.accountService.deleteAccount(userId);
  }
}
